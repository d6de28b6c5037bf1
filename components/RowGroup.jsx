import { Children, Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { colors, radii, spacing } from '../theme';
import SectionLabel from './SectionLabel';

/** A titled card of rows with dividers between them. */
export default function RowGroup({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionLabel style={styles.title}>{title}</SectionLabel>}
      <View style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold horizontalInset />}
            {row}
          </Fragment>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.sm },
  title: { paddingHorizontal: spacing.sm },
  card: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surface },
});
