import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { Platform } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** A TouchableRipple that defaults to the button role, clips its ripple and takes any children. */
export function Touchable({ role = 'button', children, ...touchableProps }: Props): ReactElement {
  // iOS has no trait for the tab role, and would not announce the element as a control.
  const nativeRole = role === 'tab' && Platform.OS === 'ios' ? 'button' : role;
  return (
    <TouchableRipple role={nativeRole} borderless {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
