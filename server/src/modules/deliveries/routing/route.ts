import type { Network } from './network';
import type { PlannedRoute, Vehicle, Visit } from './types';

/** The cost of one time unit of lateness, in time units of travel. */
export const LATENESS_WEIGHT = 10_000;

/** Each stop's route and its position there. A stop that is in no route has an undefined route. */
export interface NodePositions {
  routes: (Route | undefined)[];
  indexes: Int32Array;
}

/** One vehicle's node sequence, and per position the values that evaluate an insertion in O(1). */
export class Route {
  /** Starts and ends with the depot (0), which also separates trips. An empty route is `[0]`. */
  nodes: number[];
  travelTime = 0;
  cost = 0;
  /** Travel time from the previous position. */
  legDurations = new Float64Array(0);
  departureTimes = new Float64Array(0);
  startTimes = new Float64Array(0);
  /** The latest arrival that adds no lateness at this or a later position. */
  latestArrivals = new Float64Array(0);
  /** The number of late visits from this position on. */
  lateCounts = new Int32Array(0);
  /** The total demand of the trip that leaves this position. */
  tripLoads = new Float64Array(0);

  constructor(
    private readonly network: Network,
    readonly vehicle: Vehicle,
    private readonly positions: NodePositions,
  ) {
    this.nodes = [0, ...vehicle.fixedTrips.flatMap(trip => [...trip, 0])];
    this.updateSchedule();
  }

  /** Must follow every change of `nodes`. */
  updateSchedule(): void {
    if (this.nodes.length > this.startTimes.length)
      this.allocateArrays(2 * this.nodes.length);
    this.runForwardPass();
    this.runBackwardPass();
  }

  /** Returns whether `readyTime` is within `maxReadyTimeSpread` of every node in the trip that leaves position `index`. */
  acceptsReadyTime(index: number, readyTime: number): boolean {
    const { nodes } = this;
    const { readyTimes, maxReadyTimeSpread } = this.network;
    if (maxReadyTimeSpread === Infinity) return true;
    for (
      let tripIndex = nodes.lastIndexOf(0, index) + 1;
      nodes[tripIndex] !== 0;
      tripIndex++
    ) {
      const otherReadyTime = readyTimes[nodes[tripIndex] as number] as number;
      if (Math.abs(readyTime - otherReadyTime) > maxReadyTimeSpread)
        return false;
    }
    return true;
  }

  listTrips(): PlannedRoute {
    const trips: PlannedRoute = [];
    let trip: Visit[] = [];
    for (const [index, node] of this.nodes.entries()) {
      if (node !== 0)
        trip.push({ node, startTime: this.startTimes[index] as number });
      else if (index > 0) {
        trips.push(trip);
        trip = [];
      }
    }
    return trips;
  }

  private allocateArrays(length: number): void {
    this.legDurations = new Float64Array(length);
    this.departureTimes = new Float64Array(length);
    this.startTimes = new Float64Array(length);
    this.latestArrivals = new Float64Array(length);
    this.lateCounts = new Int32Array(length);
    this.tripLoads = new Float64Array(length);
  }

  private runForwardPass(): void {
    const { nodes, legDurations, departureTimes, startTimes, tripLoads } = this;
    const {
      travelRows,
      getTravelTime,
      readyTimes,
      dueTimes,
      serviceDurations,
      demands,
    } = this.network;
    let time = this.vehicle.readyTime;
    let travelTime = 0;
    let lateness = 0;
    let load = 0;
    departureTimes[0] = time;
    for (let index = 1; index < nodes.length; index++) {
      const previous = nodes[index - 1] as number;
      const node = nodes[index] as number;
      const row = travelRows[node];
      const legDuration = row
        ? (row[previous] as number)
        : (travelRows[previous]?.[node] ?? getTravelTime(previous, node));
      legDurations[index] = legDuration;
      travelTime += legDuration;
      time = Math.max(time + legDuration, readyTimes[node] as number);
      startTimes[index] = time;
      lateness += Math.max(0, time - (dueTimes[node] as number));
      time += serviceDurations[node] as number;
      departureTimes[index] = time;
      load = node === 0 ? 0 : load + (demands[node] as number);
      tripLoads[index] = load;
    }
    this.travelTime = travelTime;
    this.cost = travelTime + LATENESS_WEIGHT * lateness;
  }

  private runBackwardPass(): void {
    const {
      nodes,
      legDurations,
      startTimes,
      latestArrivals,
      lateCounts,
      tripLoads,
    } = this;
    const { dueTimes, serviceDurations } = this.network;
    const { routes, indexes } = this.positions;
    let latestDeparture = Infinity;
    let lateCount = 0;
    for (let index = nodes.length - 1; index > 0; index--) {
      const node = nodes[index] as number;
      routes[node] = this;
      indexes[node] = index;
      const dueTime = dueTimes[node] as number;
      const startTime = startTimes[index] as number;
      const latestArrival = Math.min(
        Math.max(dueTime, startTime),
        latestDeparture - (serviceDurations[node] as number),
      );
      latestArrivals[index] = latestArrival;
      latestDeparture = latestArrival - (legDurations[index] as number);
      if (startTime > dueTime) lateCount++;
      lateCounts[index] = lateCount;
      if (node !== 0) tripLoads[index - 1] = tripLoads[index] as number;
    }
  }
}
