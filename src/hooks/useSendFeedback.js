import { useMutation } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import { createFeedback } from '../services/feedbackService';

export function useSendFeedback() {
  const { api } = useDependencies();
  return useMutation({
    mutationFn: ({ replyEmail, ...feedback }) =>
      createFeedback(api, { ...feedback, replyEmail: replyEmail || undefined }),
  });
}
