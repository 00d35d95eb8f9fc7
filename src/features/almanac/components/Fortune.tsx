import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Icon, Text } from "react-native-paper";

import { useAppTheme } from "../../../ui/theme";

interface Props {
  stars: number;
}

const BY_STARS = ["difficult", "quiet", "fair", "good", "excellent"] as const;

export function Fortune({ stars }: Props) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t("almanac.stars", { stars })}
        style={styles.stars}
      >
        {BY_STARS.map((name, index) => (
          <Icon
            key={name}
            source={index < stars ? "star" : "star-outline"}
            size={28}
            color={colors.primary}
          />
        ))}
      </View>
      <Text variant="bodyMedium" style={styles.text}>
        {t(`almanac.fortune.${BY_STARS[stars - 1]}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  stars: { flexDirection: "row" },
  text: { textAlign: "center" },
});
