import {type CustomerDetail, formatCode} from '@stampwell/domain';
import {QrCode} from '../../../components/common/QrCode';
import {AppText} from '../../../components/ui/AppText';
import {ListCard} from '../../../components/ui/ListCard';
import {ListRow} from '../../../components/ui/ListRow';
import {SectionTitle} from '../../../components/ui/SectionTitle';
import {useMaxBrightness} from '../../../hooks/useMaxBrightness';
import {formatDayAndTime} from '../../../utils/dates';
import {capitalizeText} from '../../../utils/text';
import {describeWallets} from '../describeCustomer';

interface CardDetailsProps {
  customer: CustomerDetail;
}

export function CardDetails({customer}: CardDetailsProps) {
  const {cardUrl, cardNumber, wallets, cardHandoffs} = customer;
  useMaxBrightness();

  return (
    <>
      <QrCode value={cardUrl} label="QR code of the card link" maxSize={240} />
      <AppText color="textMuted" isCentered>
        They scan this with their camera to save the card. Anyone who has the
        link can use it.
      </AppText>
      <ListCard>
        <ListRow
          icon="wallet-outline"
          iconTone={wallets.length > 0 ? 'success' : 'neutral'}
          title={describeWallets(wallets)}
          subtitle={`Card ${formatCode(cardNumber)}`}
        />
      </ListCard>
      {cardHandoffs.length > 0 && (
        <>
          <SectionTitle>Opened at the counter by</SectionTitle>
          <ListCard>
            {cardHandoffs.map(({actorName, createdAt}, index) => (
              <ListRow
                key={index}
                icon="badge-account-outline"
                title={actorName}
                subtitle={capitalizeText(formatDayAndTime(createdAt))}
              />
            ))}
          </ListCard>
        </>
      )}
    </>
  );
}
