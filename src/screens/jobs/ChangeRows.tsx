import type { Job } from '@installbay/domain/jobs/types';
import { identifierOf, productOf } from '@installbay/domain/stock/labels';
import type { Unit, UnitStatus } from '@installbay/domain/stock/types';
import { makeAndModel } from '@installbay/domain/vehicles/labels';
import type { VehicleStatus } from '@installbay/domain/vehicles/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Change,
  RECORD_ICONS,
  RecordRow,
  Text,
  UnitStatusPill,
  VehicleStatusPill,
  type IconSource,
} from '@/components';
import { spacing } from '@/theme';

interface UnitProps {
  unit: Unit;
  from: UnitStatus;
  to: UnitStatus;
  onPress?: () => void;
}

export function UnitChangeRow({
  unit,
  from,
  to,
  onPress,
}: UnitProps): ReactElement {
  return (
    <ChangeRow
      icon={RECORD_ICONS[unit.kind]}
      title={productOf(unit)}
      subtitle={`…${identifierOf(unit).slice(-6)}`}
      from={<UnitStatusPill status={from} />}
      to={<UnitStatusPill status={to} />}
      onPress={onPress}
    />
  );
}

interface VehicleProps {
  job: Job;
  to: VehicleStatus;
}

export function VehicleChangeRow({ job, to }: VehicleProps): ReactElement {
  return (
    <ChangeRow
      icon={RECORD_ICONS.vehicle}
      title={job.plate}
      subtitle={makeAndModel(job)}
      from={<VehicleStatusPill status={job.vehicleStatus} />}
      to={<VehicleStatusPill status={to} />}
    />
  );
}

interface RowProps {
  icon: IconSource;
  title: string;
  subtitle: string;
  from: ReactElement;
  to: ReactElement;
  onPress?: () => void;
}

/** Two pills beside a name would break its words, so they share the line under it. */
function ChangeRow({
  title,
  subtitle,
  from,
  to,
  ...row
}: RowProps): ReactElement {
  const content = (
    <>
      <Text variant="heading" numberOfLines={2}>
        {title}
      </Text>
      <View style={styles.secondLine}>
        <Text variant="secondary">{subtitle}</Text>
        <Change from={from} to={to} />
      </View>
    </>
  );
  return <RecordRow {...row} title={content} />;
}

const styles = StyleSheet.create({
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.tight,
  },
});
