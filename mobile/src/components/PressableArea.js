import { Pressable } from 'react-native';

/** The base of every control: a role, and feedback for the pressed and disabled states. */
export default function PressableArea({ role = 'button', isDisabled = false, style, ...pressableProps }) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({ pressed }) => [style, pressed && { opacity: 0.7 }, isDisabled && { opacity: 0.55 }]}
      {...pressableProps}
    />
  );
}
