import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordList } from '@/components/data/RecordList';
import { SectionHeading } from '@/components/layout/SectionHeading';
import { useAlerts } from '@/hooks/alerts/useAlerts';
import { useProfile } from '@/hooks/session/useProfile';
import type { Alert, AlertKind } from '@/models/alerts';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { DiscardSheet } from '@/screens/movements/DiscardSheet';
import { spacing } from '@/styles/tokens';

import { AlertCard } from './AlertCard';

interface AlertListProps {
  kind?: AlertKind;
  header?: ReactElement;
  /** Shown after the last page. */
  footer?: ReactElement;
}

/** The open alerts, with a heading above the first one of each urgency. */
export function AlertList({ kind, header, footer }: AlertListProps) {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const dayCount = useProfile().expiry_warning_days;
  const { query, alerts } = useAlerts(kind);
  const [discardedAlert, setDiscardedAlert] = useState<Alert | null>(null);

  return (
    <>
      <RecordList
        items={alerts}
        query={query}
        header={header}
        {...(alerts && !query.hasNextPage && { ListFooterComponent: footer })}
        renderItem={({ item: alert, index }) => (
          <>
            {alert.urgency !== alerts?.[index - 1]?.urgency && (
              <View style={[styles.heading, index > 0 && styles.laterHeading]}>
                <SectionHeading title={t(`urgencies.${alert.urgency}`, { count: dayCount })} />
              </View>
            )}
            <AlertCard alert={alert} onDiscard={setDiscardedAlert} />
          </>
        )}
        empty={{
          icon: 'task-alt',
          tone: 'success',
          title: t('empty.title'),
          message: t(`empty.${kind ?? 'all'}`, { count: dayCount }),
          action: {
            label: t('empty.viewStock'),
            variant: 'tinted',
            onPress: () => navigation.popTo('Tabs', { screen: 'StockTab' }),
          },
        }}
      />
      {discardedAlert && (
        <DiscardSheet
          product={{
            id: discardedAlert.product_id,
            name: discardedAlert.product_name,
            unit: discardedAlert.unit,
          }}
          lot={{ ...discardedAlert, lot: discardedAlert.lot ?? '' }}
          onClose={() => setDiscardedAlert(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  heading: { marginBottom: spacing.sm },
  laterHeading: { marginTop: spacing.sm },
});
