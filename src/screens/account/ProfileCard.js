import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { useHasLargeText } from '../../components/useHasLargeText';
import { useLocale } from '../../context/useLocale';
import { useSession } from '../../hooks/useSession';
import { colors, gradients } from '../../styles/colors';
import { radii } from '../../styles/spacing';

/** Shows who is signed in, or invites a guest to sign in. */
export function ProfileCard() {
  const { t } = useLocale();
  const navigation = useNavigation();
  const hasLargeText = useHasLargeText();
  const { user, isSignedIn, isExpired } = useSession();

  function getTexts() {
    if (isSignedIn) return { title: user.displayName, subtitle: user.email };
    if (isExpired)
      return { title: t('account.signInAgain'), subtitle: t('account.sessionExpired') };
    return { title: t('account.signInOrUp'), subtitle: t('account.signInBenefit') };
  }

  return (
    <RowGroup isAccented={!isSignedIn}>
      <ListRow
        {...getTexts()}
        leading={
          !hasLargeText && (
            <View style={styles.avatar}>
              <GradientFill gradient={gradients.widePass} direction="diagonal" />
              <Icon name="person" size={26} color={colors.onAccent} />
            </View>
          )
        }
        onPress={() => navigation.navigate(isSignedIn ? 'EditName' : 'SignIn')}
        style={styles.row}
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 14 },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.button,
    overflow: 'hidden',
  },
});
