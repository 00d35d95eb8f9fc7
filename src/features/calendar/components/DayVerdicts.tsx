import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "react-native-paper";

import { verdictOn } from "../../../core/almanac";
import {
  type LunarDay,
  MAJOR_ACTIVITIES,
  type Verdict,
} from "../../../models/almanac";
import { Tag } from "../../../ui/almanac/Tag";
import { Tile, Tiles } from "../../../ui/almanac/Tile";
import { Section } from "../../../ui/components/Section";
import { space } from "../../../ui/theme";

interface Props {
  day: LunarDay;
}

const BY_SCORE: Verdict[] = ["avoid", "neutral", "good"];
// prettier-ignore
const ANIMALS = [
  "rat", "buffalo", "tiger", "cat", "dragon", "snake",
  "horse", "goat", "monkey", "rooster", "dog", "pig",
] as const;

export function MajorVerdicts({ day }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t("calendar.detail.major")}>
      {MAJOR_ACTIVITIES.map((activity) => {
        const verdict = verdictOn(day, activity);
        return (
          <View
            key={activity}
            accessible
            style={styles.row}
            testID={`verdict-${activity}`}
          >
            <Text variant="bodyLarge" style={styles.name}>
              {t(`almanac.activity.${activity}`)}
            </Text>
            <Tag tone={verdict}>{t(`almanac.verdict.${verdict}`)}</Tag>
          </View>
        );
      })}
    </Section>
  );
}

export function AnimalVerdicts({ day }: Props) {
  const { t } = useTranslation();
  return (
    <Section title={t("calendar.detail.animals")}>
      <Tiles>
        {ANIMALS.map((animal, branch) => {
          const tone = BY_SCORE[day.animalScores[branch]];
          return (
            <Tile
              key={animal}
              title={t(`almanac.animal.${animal}`)}
              detail={t(`almanac.score.${tone}`)}
              tone={tone}
              testID="animal-score"
            />
          );
        })}
      </Tiles>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
});
