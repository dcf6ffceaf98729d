// The totals of `studyDayOf`, aggregated in PostgreSQL so that a push never loads
// a date's logs, whose number is unbounded. BETWEEN bounds the index scan when
// the planner applies ANY as a row filter.
const SELECT_STUDY_DAYS = `
  WITH logs AS (
    SELECT local_date, id, kind, voids, grade, was_new FROM review_logs
    WHERE user_id = $1 AND local_date = ANY($2) AND local_date BETWEEN $3 AND $4
  ), flagged_logs AS (
    SELECT *, kind <> 'void' AND (local_date, id) NOT IN (
      SELECT local_date, voids FROM logs WHERE kind = 'void'
    ) AS is_counted
    FROM logs
  )
  SELECT local_date AS date,
    count(*) FILTER (WHERE is_counted AND was_new AND kind <> 'known')::integer AS "newCount",
    count(*) FILTER (WHERE is_counted)::integer AS "reviewCount",
    coalesce(avg((grade <> 'again')::integer::float) FILTER (WHERE is_counted), 0) AS "correctRate"
  FROM flagged_logs
  GROUP BY local_date
  ORDER BY local_date`;

/** Returns the study day of each of `dates` that has logs. */
export const deriveStudyDays = (manager, userId, dates) => {
  const sortedDates = dates.toSorted();
  return manager.query(SELECT_STUDY_DAYS, [
    userId,
    dates,
    sortedDates[0],
    sortedDates.at(-1),
  ]);
};
