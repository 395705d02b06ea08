import { CardActions } from './CardActions';
import { CardFace } from './CardFace';
import { ListRow } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { QueryContent } from '../../../components/QueryContent';
import { RowGroup } from '../../../components/RowGroup';
import { ScreenContent } from '../../../components/ScreenContent';
import { Skeleton, SkeletonBlock, SkeletonRows } from '../../../components/Skeleton';
import { useLocale } from '../../../context/useLocale';
import { usePaymentProfile } from '../../../hooks/usePaymentProfile';
import { useServerClock } from '../../../hooks/useServerClock';
import { colors } from '../../../styles/colors';
import { radii } from '../../../styles/spacing';
import { isCardExpired } from '../../../utils/paymentCard';
import { HOUR_MS } from '../../../utils/tokyoTime';

export function CardOverview({ cardSetup, isForCheckout }) {
  const { t } = useLocale();
  const nowMs = useServerClock(HOUR_MS);
  const cardQuery = usePaymentProfile();
  const card = cardQuery.data;
  const isExpired = Boolean(card) && isCardExpired(card, nowMs);

  return (
    <>
      <ScreenContent>
        <QueryContent query={cardQuery} skeleton={<CardSkeleton />}>
          {() => (
            <>
              {card && cardSetup.isSaved && (
                <Notice tone="success" title={t('paymentProfile.saved')} />
              )}
              {isExpired && <Notice tone="danger" title={t('errors.card_expired')} />}
              <CardFace card={card} isExpired={isExpired} />
              <RowGroup>
                <ListRow
                  icon="flash"
                  title={t('paymentProfile.oneCardTitle')}
                  subtitle={t(
                    isForCheckout
                      ? 'paymentProfile.returnsToCheckout'
                      : 'paymentProfile.oneCardMessage',
                  )}
                />
                <ListRow
                  icon="shield-checkmark"
                  iconColor={colors.success}
                  title={t('paymentProfile.secureTitle')}
                  subtitle={t('paymentProfile.secureMessage')}
                />
              </RowGroup>
            </>
          )}
        </QueryContent>
      </ScreenContent>
      {card !== undefined && <CardActions card={card} cardSetup={cardSetup} />}
    </>
  );
}

function CardSkeleton() {
  return (
    <Skeleton>
      <SkeletonBlock height={196} radius={radii.pass} />
      <SkeletonRows rowCount={2} />
    </Skeleton>
  );
}
