import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { Slider, type SliderProps } from './Slider';

export function SliderRow(props: SliderProps): ReactNode {
  return (
    <View style={styles.row}>
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {props.label}
      </AppText>
      <Slider {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center' },
  label: { minWidth: 58, fontWeight: '400' },
});
