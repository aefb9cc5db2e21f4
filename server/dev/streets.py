"""Routes along the streets of the preview map."""

import json
from bisect import bisect_right
from collections import defaultdict
from functools import cache
from heapq import heappop, heappush
from itertools import accumulate, pairwise
from pathlib import Path
from typing import NamedTuple

from loadstamp.geometry import compute_distance_m

STREETS_PATH = Path(__file__).parents[2] / "dev" / "streets.json"
# Trucks prefer major streets.
COST_FACTORS = {"major": 1.0, "minor": 1.6}


class Point(NamedTuple):
    lat: float
    lng: float

    def measure_distance_m(self, other: "Point") -> float:
        return compute_distance_m(*self, *other)


@cache
def load_street_graph() -> dict[Point, dict[Point, float]]:
    """Return the cost of reaching each neighbor of each intersection."""
    graph: dict[Point, dict[Point, float]] = defaultdict(dict)
    for feature in json.loads(STREETS_PATH.read_text())["features"]:
        cost_factor = COST_FACTORS.get(feature["properties"]["kind"])
        if cost_factor is None:
            continue
        for line in feature["geometry"]["coordinates"]:
            for start, end in pairwise(Point(lat, lng) for lng, lat in line):
                cost = start.measure_distance_m(end) * cost_factor
                graph[start][end] = graph[end][start] = cost
    return graph


def find_nearest_intersection(point: Point) -> Point:
    return min(load_street_graph(), key=point.measure_distance_m)


@cache
def find_street_path(start: Point, end: Point) -> list[Point]:
    """Return the cheapest path between the intersections nearest to `start` and `end`."""
    graph, target = load_street_graph(), find_nearest_intersection(end)
    frontier = [(0.0, [find_nearest_intersection(start)])]
    visited = set()
    while True:
        cost, path = heappop(frontier)
        node = path[-1]
        if node == target:
            return path
        if node not in visited:
            visited.add(node)
            for neighbor, edge_cost in graph[node].items():
                heappush(frontier, (cost + edge_cost, [*path, neighbor]))


class Route:
    def __init__(self, points: list[Point]) -> None:
        self._points = points
        lengths_m = (start.measure_distance_m(end) for start, end in pairwise(points))
        self._offsets_m = list(accumulate(lengths_m, initial=0.0))
        self.length_m = self._offsets_m[-1]

    def get_point(self, progress: float) -> Point:
        """Return the point at `progress`, which is clamped to the range from 0 to 1."""
        offset_m = max(progress, 0) * self.length_m
        index = bisect_right(self._offsets_m, offset_m)
        if index == len(self._points):
            return self._points[-1]
        start, end = self._points[index - 1 : index + 1]
        start_m, end_m = self._offsets_m[index - 1 : index + 1]
        fraction = (offset_m - start_m) / (end_m - start_m)
        return Point(
            round(start.lat + (end.lat - start.lat) * fraction, 6),
            round(start.lng + (end.lng - start.lng) * fraction, 6),
        )
