import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { DiscardPrompt } from './DiscardPrompt';
import { Button } from '../../components/Button';
import { Caption } from '../../components/Caption';
import { ChoiceChips } from '../../components/ChoiceChips';
import { EmptyState } from '../../components/EmptyState';
import { ErrorNotice } from '../../components/ErrorNotice';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { ScreenContent } from '../../components/ScreenContent';
import { ScreenFooter } from '../../components/ScreenFooter';
import { ScreenHeader } from '../../components/ScreenHeader';
import { MAX_FEEDBACK_LENGTH } from '../../config/accountLimits';
import { useLocale } from '../../context/useLocale';
import { useConnectivity } from '../../hooks/useConnectivity';
import { useSendFeedback } from '../../hooks/useSendFeedback';
import { useSession } from '../../hooks/useSession';
import { colors } from '../../styles/colors';
import { spacing } from '../../styles/spacing';
import { countCharacters, feedbackFormSchema } from '../../utils/accountSchemas';
import { OfflineBanner } from '../shared/OfflineBanner';

const iconByCategory = {
  question: 'help-circle-outline',
  bug: 'bug-outline',
  idea: 'bulb-outline',
};

export function FeedbackScreen({ navigation }) {
  const { t } = useLocale();
  const submission = useSendFeedback();

  return (
    <Screen>
      <ScreenHeader title={t('feedback.title')} />
      {submission.isSuccess ? (
        <ScreenContent>
          <EmptyState
            icon="paper-plane"
            color={colors.success}
            title={t('feedback.sentTitle')}
            message={t('feedback.sentMessage')}
            action={{ label: t('common.done'), onPress: () => navigation.goBack() }}
          />
        </ScreenContent>
      ) : (
        <FeedbackForm submission={submission} />
      )}
    </Screen>
  );
}

function FeedbackForm({ submission }) {
  const { t } = useLocale();
  const { user, isSignedIn } = useSession();
  const { isOffline } = useConnectivity();
  const { control, handleSubmit, setValue } = useForm({
    resolver: zodResolver(feedbackFormSchema),
    defaultValues: { category: 'question', message: '', replyEmail: user?.email ?? '' },
  });
  const { category, message } = useWatch({ control });

  return (
    <>
      <ScreenContent contentContainerStyle={styles.content}>
        <OfflineBanner />
        <ChoiceChips
          label={t('feedback.category')}
          options={Object.entries(iconByCategory).map(([value, icon]) => ({
            value,
            icon,
            label: t(`feedback.categories.${value}`),
          }))}
          value={category}
          onChange={(value) => setValue('category', value)}
        />
        <FormTextField
          control={control}
          name="message"
          label={t('feedback.message')}
          placeholder={t(`feedback.placeholders.${category}`)}
          hint={`${countCharacters(message)} / ${MAX_FEEDBACK_LENGTH}`}
          multiline
        />
        {isSignedIn ? (
          <Caption>{t('feedback.replyTo', { email: user.email })}</Caption>
        ) : (
          <FormTextField
            control={control}
            name="replyEmail"
            label={t('feedback.replyEmail')}
            hint={t('feedback.replyEmailHint')}
            inputMode="email"
            autoComplete="email"
            autoCapitalize="none"
            autoCorrect={false}
          />
        )}
      </ScreenContent>
      <ScreenFooter>
        <ErrorNotice error={submission.error} />
        <Button
          label={t('feedback.send')}
          icon="paper-plane"
          disabled={isOffline}
          isLoading={submission.isPending}
          onPress={handleSubmit((values) => submission.mutate(values))}
        />
      </ScreenFooter>
      <DiscardPrompt hasUnsentText={message.trim() !== ''} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.large },
});
