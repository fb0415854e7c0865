import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppText } from '../../../components/AppText';
import { EventRow } from '../../../components/EventRow';
import { Icon } from '../../../components/Icon';
import type { ClosedEvent } from '../../../domain/noiseEvent';
import { createStyleHook } from '../../../styles/createStyleHook';

interface SwipeableEventRowProps {
  event: ClosedEvent;
  onDelete: (event: ClosedEvent) => void;
}

export const SwipeableEventRow = memo(function SwipeableEventRow({
  event,
  onDelete,
}: SwipeableEventRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const [isSwiped, setIsSwiped] = useState(false);
  return (
    <Swipeable
      overshootRight={false}
      // A closed row ignores rightward drags, which belong to the back gesture.
      dragOffsetFromLeftEdge={isSwiped ? undefined : Number.MAX_SAFE_INTEGER}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={(_progress, _translation, swipeable) => (
        <Pressable
          role="button"
          aria-label={t('common.delete')}
          aria-hidden={!isSwiped}
          onPress={() => {
            swipeable.close();
            onDelete(event);
          }}
          style={({ pressed }) => [styles.deleteAction, pressed && styles.pressed]}
        >
          <Icon name="trash-outline" color="onFill" />
          <AppText variant="caption" weight="semibold" color="onFill" maxFontSizeMultiplier={1.5}>
            {t('common.delete')}
          </AppText>
        </Pressable>
      )}
    >
      <EventRow event={event} isDisabled={isSwiped} onDelete={() => onDelete(event)} />
    </Swipeable>
  );
});

const useStyles = createStyleHook(({ colors }) => ({
  deleteAction: {
    width: 84,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.dangerFill,
  },
  pressed: { opacity: 0.8 },
}));
