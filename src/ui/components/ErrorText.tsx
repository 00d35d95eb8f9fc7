import { Text } from "react-native-paper";

import { useAppTheme } from "../theme";

interface Props {
  children?: string;
}

/** The error beside a field. Draws nothing when there is none. */
export function ErrorText({ children }: Props) {
  const { colors } = useAppTheme();
  return children ? (
    <Text variant="bodyMedium" role="alert" style={{ color: colors.error }}>
      {children}
    </Text>
  ) : null;
}
