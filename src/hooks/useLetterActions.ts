import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import type { Letter } from '../domain/letter';
import { shareLetter } from '../services/letter';
import { QUERY_KEYS } from './queryClient';
import { useClipboardCopy } from './useClipboardCopy';
import { useExclusiveMutation } from './useExclusiveMutation';

interface LetterActions {
  isMailAvailable: boolean;
  copyLetter: () => void;
  shareLetter: () => void;
  emailLetter: () => void;
}

export function useLetterActions(letter: Letter): LetterActions {
  const services = useServices();
  const { t } = useTranslation();
  const copyText = useClipboardCopy();
  const { data: isMailAvailable = false } = useQuery({
    queryKey: QUERY_KEYS.mailAvailability,
    queryFn: () => services.mail.isAvailable(),
  });
  const share = useExclusiveMutation({
    mutationFn: () => shareLetter(services, letter),
    onError: () => showToast('error', t('sharing.shareFailed')),
  });
  const email = useExclusiveMutation({
    mutationFn: () => services.mail.composeMessage({ subject: letter.subject, body: letter.body }),
    onError: () => showToast('error', t('letter.emailFailed')),
  });
  return {
    isMailAvailable,
    copyLetter: () => copyText(letter.body),
    shareLetter: share.mutate,
    emailLetter: email.mutate,
  };
}
