import type { Network } from './network';
import { type NodePositions, Route } from './route';
import type { Vehicle } from './types';

/** The routes under search. A change copies only the routes that it touches, for `rollBackChanges`. */
export class Solution {
  readonly routes: Route[];
  readonly positions: NodePositions;
  private readonly routesByNode: (Route | undefined)[];
  private backups: { route: Route; nodes: number[] }[] = [];

  constructor(
    readonly network: Network,
    vehicles: Vehicle[],
  ) {
    this.positions = {
      routes: Array.from(network.demands, () => undefined),
      indexes: new Int32Array(network.demands.length),
    };
    this.routes = vehicles.map(
      vehicle => new Route(network, vehicle, this.positions),
    );
    this.routesByNode = Array.from(network.demands, () => undefined);
  }

  computeCost(): number {
    let cost = 0;
    for (const route of this.routes) cost += route.cost;
    return cost;
  }

  /** Returns the route that held the movable `node` at the last commit. */
  getCommittedRoute(node: number): Route {
    return this.routesByNode[node] as Route;
  }

  isModified(route: Route): boolean {
    return this.backups.some(backup => backup.route === route);
  }

  /** Must precede every change of `route.nodes`. */
  backUpRoute(route: Route): void {
    if (!this.isModified(route))
      this.backups.push({ route, nodes: route.nodes.slice() });
  }

  commitChanges(): void {
    for (const { route } of this.backups)
      for (const node of route.nodes) this.routesByNode[node] = route;
    this.backups = [];
  }

  rollBackChanges(): void {
    for (const { route, nodes } of this.backups) {
      route.nodes = nodes;
      route.updateSchedule();
    }
    this.backups = [];
  }
}
