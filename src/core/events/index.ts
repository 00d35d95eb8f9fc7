export {
  ALERT_TIME_MIN,
  type EventAlert,
  remindersHavePassed,
  upcomingAlerts,
} from "./alerts";
export {
  dateProblem,
  type EventDate,
  eventDateFault,
  type Fallback,
  nextOccurrence,
  type Occurrence,
  occurrencesBetween,
} from "./occurrences";
