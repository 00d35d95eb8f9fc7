export {
  ALERT_TIME_MIN,
  alertTime,
  type EventAlert,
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
