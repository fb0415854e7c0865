import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { RowCard } from '../../../components/Card';
import { InfoCard } from '../../../components/InfoCard';
import { LanguageRow } from '../../../components/LanguageRow';
import { Notice } from '../../../components/Notice';
import { RadioRow } from '../../../components/RadioRow';
import { ScreenContent } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { usePreferences } from '../../../contexts/PreferencesContext';
import { getDateRange } from '../../../domain/localTime';
import type { Interval } from '../../../domain/noiseEvent';
import { useDeviceTimeZone } from '../../../hooks/useClockValue';
import { useReportSharing } from '../../../hooks/useReport';
import { formatDateRange } from '../../../i18n/dateFormat';
import { REPORT_PERIODS, type ReportIntervals, type ReportPeriod } from '../../../services/report';

const PERIOD_ICONS = { last30Days: 'calendar-outline', allEvents: 'albums-outline' } as const;

export function ReportForm({ intervals }: { intervals: ReportIntervals }): ReactNode {
  const { t } = useTranslation();
  const { language: appLanguage } = usePreferences();
  const timeZone = useDeviceTimeZone();
  const sharing = useReportSharing();
  const [period, setPeriod] = useState<ReportPeriod>(
    intervals.last30Days ? 'last30Days' : 'allEvents',
  );
  const [language, setLanguage] = useState(appLanguage);
  const [includesNotes, setIncludesNotes] = useState(false);
  const isPeriodEmpty = intervals[period] === null;

  function describePeriod(interval: Interval | null): string {
    return interval
      ? formatDateRange(getDateRange(interval, timeZone), 'shortWithYear', appLanguage)
      : t('report.periodEmpty');
  }

  return (
    <ScreenContent
      footer={
        <Button
          label={t(sharing.isPending ? 'report.creating' : 'report.create')}
          icon="share-outline"
          isDisabled={isPeriodEmpty}
          isBusy={sharing.isPending}
          onPress={() => sharing.mutate({ period, language, includesNotes })}
        />
      }
    >
      <InfoCard
        icon="document-text-outline"
        title={t('report.introTitle')}
        paragraphs={[t('report.introMessage')]}
      />
      <Section title={t('report.period')}>
        <RowCard>
          {REPORT_PERIODS.map((option) => (
            <RadioRow
              key={option}
              icon={PERIOD_ICONS[option]}
              title={t(`report.periods.${option}`)}
              subtitle={describePeriod(intervals[option])}
              isSelected={option === period}
              onPress={() => setPeriod(option)}
            />
          ))}
        </RowCard>
        {isPeriodEmpty && <Notice tone="warning" message={t('report.noEvents')} />}
      </Section>
      <Section title={t('report.contents')}>
        <RowCard>
          <LanguageRow selectedLanguage={language} onChange={setLanguage} />
          <SwitchRow
            icon="create-outline"
            title={t('report.includeNotes')}
            subtitle={t('report.includeNotesDetail')}
            isOn={includesNotes}
            onChange={setIncludesNotes}
          />
        </RowCard>
      </Section>
    </ScreenContent>
  );
}
