import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { TouchableRipple } from 'react-native-paper';

type Props = Omit<ComponentProps<typeof TouchableRipple>, 'children'> & { children?: ReactNode };

/** A TouchableRipple that defaults to the button role, clips its ripple and takes any children. */
export function Touchable({ children, ...touchableProps }: Props): ReactElement {
  return (
    <TouchableRipple role="button" borderless {...touchableProps}>
      <>{children}</>
    </TouchableRipple>
  );
}
