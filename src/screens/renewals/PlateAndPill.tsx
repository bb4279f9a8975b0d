import type { Renewal } from '@installbay/domain/renewals/types';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Plate, Row } from '@/components';
import { RenewalPill } from './RenewalPill';

interface Props {
  renewal: Pick<Renewal, 'plate' | 'status' | 'renewalExpiry'>;
}

/** A long pill moves under the plate, so that the plate is never cut short. */
export function PlateAndPill({ renewal }: Props): ReactElement {
  return (
    <Row gap="tight" wraps>
      <View style={styles.plate}>
        <Plate plate={renewal.plate} />
      </View>
      <RenewalPill renewal={renewal} />
    </Row>
  );
}

const styles = StyleSheet.create({ plate: { flexGrow: 1, maxWidth: '100%' } });
