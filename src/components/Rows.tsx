import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, type ColorName } from '../theme/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { layoutStyles } from './layoutStyles';
import { SwitchIndicator } from './SwitchIndicator';
import { Touchable, type TouchableProps } from './Touchable';

/** A hairline under custom content, such as a slider. */
export function RowContainer({ style, ...viewProps }: ViewProps) {
  return <View style={[layoutStyles.hairline, style]} {...viewProps} />;
}

interface RowTextProps {
  label: string;
  /** A second line under the label. */
  caption?: string;
  labelColor?: ColorName;
  /** Secondary text at the end of the label's line. It wraps below a label that leaves no room. */
  value?: string;
}

function RowText({ label, caption, labelColor, value }: RowTextProps) {
  return (
    <View style={layoutStyles.fill}>
      <View style={styles.labelLine}>
        <AppText color={labelColor} style={styles.shrink}>
          {label}
        </AppText>
        {value !== undefined && (
          <AppText color="textSecondary" style={styles.shrink}>
            {value}
          </AppText>
        )}
      </View>
      {caption !== undefined && (
        <AppText variant="footnote" color="textSecondary">
          {caption}
        </AppText>
      )}
    </View>
  );
}

/** For an unavailable control, since a disabled `Row` is too dim to read. `children` trail the text. */
export function TextRow({
  label,
  caption,
  labelColor,
  value,
  children,
  ...viewProps
}: RowTextProps & ViewProps) {
  return (
    <RowContainer accessible style={styles.content} {...viewProps}>
      <RowText label={label} caption={caption} labelColor={labelColor} value={value} />
      {children}
    </RowContainer>
  );
}

interface RowProps extends RowTextProps, Omit<TouchableProps, 'children'> {
  /** Before the label, such as an `IconTile`. */
  leading?: ReactNode;
  /** Decoration after the label, inside the pressable area. */
  trailing?: ReactNode;
  /** A separate control after the pressable area, such as a preview `IconButton`. */
  accessory?: ReactNode;
}

/** A pressable hairline row. With `labelColor="destructive"` it is a destructive action. */
export function Row({
  label,
  caption,
  labelColor,
  value,
  leading,
  trailing,
  accessory,
  style,
  ...touchableProps
}: RowProps) {
  return (
    <RowContainer style={styles.container}>
      <Touchable style={[layoutStyles.fill, styles.content, style]} {...touchableProps}>
        {leading}
        <RowText label={label} caption={caption} labelColor={labelColor} value={value} />
        {trailing}
      </Touchable>
      {accessory}
    </RowContainer>
  );
}

/** Opens a screen or a sheet. */
export function NavigationRow(rowProps: Omit<RowProps, 'trailing'>) {
  const chevron = (
    <View style={styles.chevron}>
      <Icon icon={ChevronRight} color="textSecondary" size={18} />
    </View>
  );
  return <Row trailing={chevron} {...rowProps} />;
}

interface SwitchRowProps extends Omit<RowProps, 'trailing' | 'onPress'> {
  isOn: boolean;
  onChange(isOn: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps) {
  return (
    <Row
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      trailing={<SwitchIndicator isOn={isOn} />}
      {...rowProps}
    />
  );
}

interface SelectableRowProps extends Omit<RowProps, 'trailing' | 'labelColor'> {
  isSelected: boolean;
}

/** A radio button. Wrap the rows of one choice in a labelled `View` with `role="radiogroup"`. */
export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps) {
  return (
    <Row
      role="radio"
      aria-checked={isSelected}
      labelColor={isSelected ? 'accent' : 'text'}
      // Hidden instead of removed, so that selecting a row does not rewrap its text.
      trailing={
        <View style={!isSelected && styles.hidden}>
          <Icon icon={Check} color="accent" />
        </View>
      }
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 54,
    paddingVertical: 10,
  },
  labelLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  shrink: { flexShrink: 1 },
  chevron: { marginLeft: -space.sm },
  hidden: { opacity: 0 },
});
