/**
 * A LIMIT for rows that an index holds in order. Given the number itself, the planner expects a
 * patient to have about that few, and reads and sorts their whole history for each page. It cannot
 * see into a subquery, so it picks the plan that yields its first rows soonest.
 */
export const firstInIndexOrder = (parameter: string) => `LIMIT (SELECT ${parameter}::integer)`;
