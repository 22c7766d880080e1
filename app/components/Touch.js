import { TouchableRipple } from 'react-native-paper';

/** Anything that can be pressed, with the platform's feedback. */
export default function Touch({ role = 'button', children, ...props }) {
  return (
    <TouchableRipple role={role} borderless {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
