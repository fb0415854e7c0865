import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import type { GuideArticle } from '../../../content/guide';

const LABEL_KEYS = {
  Record: 'common.goToRecord',
  Letter: 'guide.writeLetter',
  Report: 'guide.createReport',
} as const;

export function ArticleActionButton({
  targetScreen,
}: Pick<GuideArticle, 'targetScreen'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openTargetScreen(): void {
    if (targetScreen === 'Report') navigation.navigate('Report');
    else navigation.dispatch(StackActions.popTo('Tabs', { screen: targetScreen }));
  }

  return <Button label={t(LABEL_KEYS[targetScreen])} onPress={openTargetScreen} />;
}
