import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { showToast } from '../components/ToastHost';
import { useServices } from '../contexts/ServicesContext';
import type { Category } from '../domain/noiseEvent';
import { deleteEvent, updateEvent, type SaveResult } from '../services/eventEditing';
import { useExclusiveMutation } from './useExclusiveMutation';
import { useRecordRefresh } from './useRecordRefresh';
import { useWriteErrorHandler } from './useWriteErrorHandler';

interface CategoryChange {
  eventId: string;
  category: Category;
}

export function useCategoryMutation(): UseMutationResult<SaveResult, Error, CategoryChange> {
  const services = useServices();
  return useMutation({
    mutationFn: ({ eventId, category }: CategoryChange) =>
      updateEvent(services, eventId, { category }),
    onSuccess: useRecordRefresh(),
    onError: useWriteErrorHandler(),
  });
}

export function useEventDeletion(): UseMutationResult<void, Error, string> {
  const services = useServices();
  const { t } = useTranslation();
  const refreshRecord = useRecordRefresh();
  return useExclusiveMutation({
    mutationFn: (eventId: string) => deleteEvent(services, eventId),
    onSuccess: async () => {
      await refreshRecord();
      showToast('success', t('events.deleted'));
    },
  });
}
