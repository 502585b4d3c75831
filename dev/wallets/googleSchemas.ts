import type {walletobjects_v1 as api} from '@googleapis/walletobjects';
import * as z from 'zod';
import {ISSUER_ID} from './credentials';

/** Rejects unknown keys at run time, and at compile time any key or type that `Published` lacks. */
function definePublished<Published>() {
  return <Shape extends z.ZodRawShape>(
    shape: Shape & {
      [Key in keyof Shape]: Key extends keyof Published
        ? z.ZodType<Published[Key]>
        : never;
    },
  ) => z.strictObject<Shape>(shape);
}

const textSchema = z.string().min(1);
const idSchema = z.string().regex(new RegExp(`^${ISSUER_ID}\\.[\\w.-]+$`));
const instantSchema = z.iso.datetime({offset: true});

const localizedSchema = definePublished<api.Schema$LocalizedString>()({
  defaultValue: definePublished<api.Schema$TranslatedString>()({
    language: textSchema,
    value: textSchema,
  }),
});

const imageSchema = definePublished<api.Schema$Image>()({
  sourceUri: definePublished<api.Schema$ImageUri>()({uri: z.url()}),
  contentDescription: localizedSchema.optional(),
});

export const messageSchema = definePublished<api.Schema$Message>()({
  id: textSchema,
  header: textSchema,
  body: textSchema,
  messageType: z.enum(['TEXT', 'TEXT_AND_NOTIFY']),
});

const pointsSchema = definePublished<api.Schema$LoyaltyPoints>()({
  label: textSchema,
  balance: definePublished<api.Schema$LoyaltyPointsBalance>()({
    string: textSchema,
  }),
});

const classShape = {
  id: idSchema,
  issuerName: textSchema,
  reviewStatus: z.literal('UNDER_REVIEW'),
  hexBackgroundColor: z.string().regex(/^#[0-9a-f]{6}$/i),
  countryCode: z.string().length(2).optional(),
  multipleDevicesAndHoldersAllowedStatus: z
    .enum(['MULTIPLE_HOLDERS', 'ONE_USER_ALL_DEVICES'])
    .optional(),
  callbackOptions: definePublished<api.Schema$CallbackOptions>()({
    url: z.url(),
  }).optional(),
};

const objectShape = {
  id: idSchema,
  classId: idSchema,
  state: z.enum(['ACTIVE', 'COMPLETED', 'EXPIRED', 'INACTIVE']),
  notifyPreference: z.literal('NOTIFY_ON_UPDATE').optional(),
  messages: z.array(messageSchema).max(10).default([]),
  heroImage: imageSchema.optional(),
  barcode: definePublished<api.Schema$Barcode>()({
    type: z.literal('QR_CODE'),
    value: textSchema,
    alternateText: textSchema,
  }).optional(),
  textModulesData: z
    .array(
      definePublished<api.Schema$TextModuleData>()({
        id: z.string().regex(/^[\w-]+$/),
        header: textSchema,
        body: textSchema,
      }),
    )
    .default([]),
  linksModuleData: definePublished<api.Schema$LinksModuleData>()({
    uris: z.array(
      definePublished<api.Schema$Uri>()({
        id: textSchema,
        uri: z.url(),
        description: textSchema,
      }),
    ),
  }).optional(),
};

/** The fields of Google's resources that Stampwell uses, by the resource's name in a URL. */
export const resourceSchemas = {
  loyaltyClass: definePublished<api.Schema$LoyaltyClass>()({
    ...classShape,
    programName: textSchema,
    programLogo: imageSchema,
    accountNameLabel: textSchema.optional(),
    accountIdLabel: textSchema.optional(),
  }),
  eventTicketClass: definePublished<api.Schema$EventTicketClass>()({
    ...classShape,
    eventId: textSchema.max(64).optional(),
    eventName: localizedSchema,
    logo: imageSchema.optional(),
    dateTime: definePublished<api.Schema$EventDateTime>()({
      start: instantSchema,
      end: instantSchema.optional(),
    }).optional(),
    venue: definePublished<api.Schema$EventVenue>()({
      name: localizedSchema,
      address: localizedSchema,
    }).optional(),
  }),
  loyaltyObject: definePublished<api.Schema$LoyaltyObject>()({
    ...objectShape,
    accountName: textSchema.optional(),
    accountId: textSchema.optional(),
    loyaltyPoints: pointsSchema.optional(),
    secondaryLoyaltyPoints: pointsSchema.optional(),
  }),
  eventTicketObject: definePublished<api.Schema$EventTicketObject>()({
    ...objectShape,
    ticketHolderName: textSchema.optional(),
    ticketNumber: textSchema.optional(),
    validTimeInterval: definePublished<api.Schema$TimeInterval>()({
      end: definePublished<api.Schema$DateTime>()({date: instantSchema}),
    }).optional(),
  }),
};

type Resource<Name extends keyof typeof resourceSchemas> = z.infer<
  (typeof resourceSchemas)[Name]
>;

export type StoredClass = Resource<'loyaltyClass' | 'eventTicketClass'>;
export type StoredObject = Resource<'loyaltyObject'> &
  Resource<'eventTicketObject'>;
