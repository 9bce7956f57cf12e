/** All times and durations of a problem share one unit. */
export interface RoutingNode {
  demand: number;
  /** A vehicle that arrives before this time waits. */
  readyTime: number;
  /** Service that starts after this time is late. */
  dueTime: number;
  serviceDuration: number;
}

export interface Vehicle {
  /** Maximum demand per trip. */
  capacity: number;
  /** Earliest departure from the depot. */
  readyTime: number;
  /** Node indexes that keep this vehicle, their trip and their relative order. */
  fixedTrips: number[][];
}

export interface RoutingProblem {
  /** Index 0 is the depot, whose `serviceDuration` is the reload between two trips. */
  nodes: RoutingNode[];
  vehicles: Vehicle[];
  /** Maximum difference between the `readyTime` values of one trip's nodes. Unbounded if omitted. */
  maxReadyTimeSpread?: number;
  /** Must be symmetric. */
  getTravelTime: (fromNode: number, toNode: number) => number;
}

export interface SearchOptions {
  seed: number;
  iterationCount: number;
}

export interface Visit {
  node: number;
  startTime: number;
}

/** The trips of one vehicle. Each starts and ends at the depot, which is not listed. */
export type PlannedRoute = Visit[][];
