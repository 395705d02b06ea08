import { StyleSheet } from 'react-native';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { SectionLabel } from '../../components/SectionLabel';
import { useLocale } from '../../context/useLocale';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { spacing } from '../../styles/spacing';
import { createPhoneUrl } from '../../utils/phoneUrl';

/** @param {{ seller: import('../../services/schema').components['schemas']['Seller'] }} props */
export function SellerDetails({ seller }) {
  const { t, localize } = useLocale();
  const openUrl = useOpenUrl();
  if (localize(seller.name) === '') return null;

  return (
    <>
      <SectionLabel style={styles.label}>{t('legal.seller')}</SectionLabel>
      <RowGroup>
        <ListRow
          icon="business"
          title={localize(seller.name)}
          subtitle={localize(seller.address)}
        />
        {seller.phone !== '' && (
          <ListRow
            icon="call"
            title={seller.phone}
            onPress={() => openUrl(createPhoneUrl(seller.phone))}
          />
        )}
        {seller.email !== '' && (
          <ListRow
            icon="mail"
            title={seller.email}
            onPress={() => openUrl(`mailto:${seller.email}`)}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.small },
});
