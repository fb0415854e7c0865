import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CategoryChips } from '../../../components/CategoryChips';
import { Sheet } from '../../../components/Sheet';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { useCategoryMutation } from '../../../hooks/useEventMutations';

interface CategorySheetProps {
  event: ClosedEvent;
  onClose: () => void;
}

export function CategorySheet({ event, onClose }: CategorySheetProps): ReactNode {
  const { t } = useTranslation();
  const categoryChange = useCategoryMutation();
  return (
    <Sheet title={t('record.savedType')} onClose={onClose}>
      <CategoryChips
        label={t('record.savedType')}
        selectedCategory={event.category}
        onSelect={(category) => {
          categoryChange.mutate({ eventId: event.id, category });
          onClose();
        }}
      />
    </Sheet>
  );
}
