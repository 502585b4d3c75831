import type {ImportField} from '@stampwell/domain';
import {deburr} from 'es-toolkit';

/** The headings of each field, the most specific first: English, then other languages. */
const HEADINGS: [ImportField, string][] = [
  [
    'name',
    `name, full name, customer name, member name, client name, contact name, display name,
    customer, client, nombre completo, nombre y apellidos, nome completo, nom complet,
    nombre, nome, nom, naam, cliente, kunde, klant`,
  ],
  [
    'firstName',
    `first name, given name, forename, fname, first, prenom, vorname, voornaam`,
  ],
  ['middleName', 'middle name, additional name'],
  [
    'lastName',
    `last name, family name, surname, lname, last, apellidos, apellido, nom de famille,
    nachname, cognome, sobrenome, apelido, achternaam`,
  ],
  [
    'mobile',
    `mobile, mobile number, mobile no, mobile phone, mobile phone number, cell, cell phone,
    cell number, phone mobile, phone cell, sms phone number, phone, phone number, phone no, customer phone,
    customer phone number, phone 1 value, telephone, telephone number, tel, whatsapp,
    contact number, movil, celular, telemovel, portable, handy, handynummer, mobil, cellulare,
    mobiel, telefono, telefone, telefon, telefonnummer, telefoon, telefoonnummer,
    default address phone, phone 2 value, phone 3 value`,
  ],
  ['countryCode', 'default address country code, country code, country'],
  [
    'email',
    `email, email address, email 1 value, customer email, mail, correo,
    correo electronico, courriel`,
  ],
  [
    'birthday',
    `birthday, date of birth, birth date, dob, bday, born, cumpleanos,
    fecha de nacimiento, anniversaire, date de naissance, geburtstag, geburtsdatum, compleanno,
    data di nascita, aniversario, data de nascimento, verjaardag, geboortedatum`,
  ],
  [
    'balance',
    `points balance, point balance, stamps balance, stamp balance, current points,
    available points, points available, points current, current stamps,
    loyalty points, reward points, points, stamps, stamp count,
    punches, loyalty balance, current balance, balance, total points, total stamps, puntos, sellos,
    tampons, punkte, stempel, punti, pontos, punten, saldo, solde`,
  ],
  [
    'giftCount',
    `gifts owed, gifts, available gifts, rewards owed, rewards available,
    available rewards, unredeemed rewards, rewards, regalos, cadeaux`,
  ],
  ['giftTitles', 'gift titles, gift title'],
  ['giftExpiryDays', 'gift expiry dates, gift expiry date, gift expiry'],
  [
    'visits',
    `visits, total visits, visit count, number of visits, transaction count, transactions,
    total orders, orders count, order count, orders, visitas, visites, besuche, visite, bezoeken`,
  ],
  [
    'totalSpend',
    `total spend, total spent, lifetime spend, amount spent, money spent, spend, spent,
    total sales, gasto total, total gastado, gasto, total depense, umsatz, spesa`,
  ],
  [
    'createdAt',
    `joined, joined on, joined at, join date, date joined, member since, customer since,
    enrolled at, enrollment date, signup date, first visit, created, created at, date created,
    date added, optin time, confirm time, fecha de alta, primera visita, date d'inscription,
    kunde seit`,
  ],
  [
    'lastVisitAt',
    `last visit, last visit at, last visit date, last visited, last purchase,
    last purchase date, last order date, last seen, ultima visita, derniere visite,
    letzter besuch, laatste bezoek`,
  ],
  [
    'acceptsUpdates',
    `accepts updates, consent to updates, updates, marketing consent, consent,
    accepts marketing, marketing opt in, opt in, opted in, subscribed, subscription status,
    marketing, newsletter, accepts email marketing, email subscription status,
    email marketing status, accepts sms marketing`,
  ],
  [
    'declinesUpdates',
    `opt out, opted out, marketing opt out, unsubscribed, email unsubscribed,
    do not contact, unsub time`,
  ],
  [
    'legacyCode',
    `card number, card no, card code, card id, card, old card codes, old card code,
    old card number, old card, loyalty card, loyalty card number, loyalty number, loyalty id,
    barcode, qr code, customer code, member number, membership number, member id, passkit id,
    pass id, external id, reference id, tarjeta, numero de tarjeta, numero de carte, kartennummer`,
  ],
];

const BRACKETED_TEXT = /\([^()]*\)|\[[^[\]]*\]/g;
/** As in "Points (lifetime)", which is not a balance. */
const UNAVAILABLE_POINTS_PATTERN =
  /life.?time|all.?time|earned|redeemed|\b(spent|used)|expired|pending/i;

interface HeadingMatch {
  field: ImportField;
  /** Lower is more specific. */
  rank: number;
}

/** Ignores case, accents, punctuation and PassKit's "person." prefixes. */
function normalizeHeading(heading: string): string {
  return deburr(heading)
    .toLowerCase()
    .replace(/^(person|universal|members\.member)\./, '')
    .replace(/[^a-z0-9]/g, '');
}

const MATCHES = new Map(
  HEADINGS.flatMap(([field, headings]) =>
    headings
      .split(',')
      .map(
        (heading, rank) => [normalizeHeading(heading), {field, rank}] as const,
      ),
  ),
);

/** Text in brackets is a unit or a remark, unless the whole heading is a known one. */
export function matchHeading(heading: string): HeadingMatch | undefined {
  const match =
    MATCHES.get(normalizeHeading(heading)) ??
    MATCHES.get(normalizeHeading(heading.replace(BRACKETED_TEXT, '')));
  return match?.field === 'balance' && UNAVAILABLE_POINTS_PATTERN.test(heading)
    ? undefined
    : match;
}
