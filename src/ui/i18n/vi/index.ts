import almanac from "./almanac.json";
import backup from "./backup.json";
import calendar from "./calendar.json";
import common from "./common.json";
import editor from "./editor.json";
import events from "./events.json";
import notices from "./notices.json";
import settings from "./settings.json";
import stopwatch from "./stopwatch.json";
import timer from "./timer.json";

export const vi = {
  almanac,
  backup,
  calendar,
  common,
  editor,
  events,
  notices,
  settings,
  stopwatch,
  timer,
};
