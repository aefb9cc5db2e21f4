"""The invented companies, people, projects and trucks of the sample data."""

from dataclasses import dataclass
from uuid import NAMESPACE_DNS, UUID, uuid5

from dev.streets import Point
from loadstamp.models.accounts import Role
from loadstamp.models.fleets import RateBasis, TruckType
from loadstamp.models.tickets import Unit

TIME_ZONE = "America/Chicago"
SITE_RADIUS_M = 250
CAPACITY_TONS = {TruckType.TANDEM: 14, TruckType.TRIAXLE: 18, TruckType.SEMI_END: 24}

CONTRACTOR = "Halvorsen Civil"
ORTIZ, PRAIRIE, BLUE_LINE = FLEETS = ("Ortiz Hauling", "Prairie Trucking", "Blue Line Dump")


def derive_id(*parts: object) -> UUID:
    """Return the same id for the same `parts` in every run, which makes seeding idempotent."""
    return uuid5(NAMESPACE_DNS, "/".join(map(str, parts)))


@dataclass(frozen=True)
class Named:
    name: str

    @property
    def id(self) -> UUID:
        return derive_id(self.name)


@dataclass(frozen=True)
class Person(Named):
    role: Role
    company: str
    email: str


@dataclass(frozen=True)
class SampleProject(Named):
    job_number: str


@dataclass(frozen=True)
class SampleSite(Named):
    point: Point


@dataclass(frozen=True)
class Crew:
    """The daily work of one fleet on one project."""

    project: SampleProject
    fleet: str
    load_site: SampleSite
    dump_site: SampleSite
    truck_type: TruckType
    material: str
    unit: Unit
    rate_basis: RateBasis
    rate_cents: int


@dataclass(frozen=True)
class Hauler:
    """A truck with its regular driver."""

    crew: Crew
    truck_number: str
    driver: Person

    @property
    def truck_id(self) -> UUID:
        return derive_id("truck", self.truck_number)


def create_person(name: str, role: Role, company: str) -> Person:
    return Person(name, role, company, f"{name.lower().replace(' ', '.')}@example.com")


def create_haulers(crew: Crew, drivers_by_truck: dict[str, str]) -> list[Hauler]:
    return [
        Hauler(crew, truck_number, create_person(name, Role.DRIVER, crew.fleet))
        for truck_number, name in drivers_by_truck.items()
    ]


MANAGER = Person("Morgan Lee", Role.MANAGER, CONTRACTOR, "manager@example.com")
SUPERINTENDENT = Person("Sam Novak", Role.SUPERINTENDENT, CONTRACTOR, "superintendent@example.com")
DISPATCHER = Person("Dana Ortiz", Role.DISPATCHER, ORTIZ, "dispatcher@example.com")
DRIVER = Person("Drew Carter", Role.DRIVER, ORTIZ, "driver@example.com")
DISPATCHERS = {
    ORTIZ: DISPATCHER,
    PRAIRIE: create_person("Priya Raman", Role.DISPATCHER, PRAIRIE),
    BLUE_LINE: create_person("Walt Jensen", Role.DISPATCHER, BLUE_LINE),
}

ROUTE_9 = SampleProject("Route 9 Widening", "2417")
LAKEVIEW = SampleProject("Lakeview Logistics Park", "2431")
CANAL_ROAD = SampleProject("Canal Road Sewer", "2398")
PROJECTS = (ROUTE_9, LAKEVIEW, CANAL_ROAD)

RIDGE_QUARRY = SampleSite("Ridge Quarry", Point(41.8, -88.0))
NORTH_FILL = SampleSite("North Fill", Point(41.82, -87.98))
SOUTH_EMBANKMENT = SampleSite("South Embankment", Point(41.7905, -87.981))

STONE_CREW = Crew(
    ROUTE_9, ORTIZ, RIDGE_QUARRY, NORTH_FILL,
    TruckType.TRIAXLE, "Crushed stone", Unit.TONS, RateBasis.PER_LOAD, 7_200,
)  # fmt: skip
BASE_CREW = Crew(
    ROUTE_9, PRAIRIE, RIDGE_QUARRY, SOUTH_EMBANKMENT,
    TruckType.SEMI_END, "Road base", Unit.TONS, RateBasis.PER_TON, 385,
)  # fmt: skip
CLAY_CREW = Crew(
    ROUTE_9, BLUE_LINE, SampleSite("West Borrow Pit", Point(41.829, -88.0)), NORTH_FILL,
    TruckType.TANDEM, "Clay fill", Unit.CUBIC_YARDS, RateBasis.PER_HOUR, 11_500,
)  # fmt: skip
SAND_CREW = Crew(
    LAKEVIEW, ORTIZ, SampleSite("Prairie Sand Pit", Point(41.8089, -87.9602)),
    SampleSite("Building Pad A", Point(41.8396, -87.982)),
    TruckType.TRIAXLE, "Sand", Unit.TONS, RateBasis.PER_TON, 460,
)  # fmt: skip
SPOIL_CREW = Crew(
    CANAL_ROAD, BLUE_LINE, SampleSite("Canal Road Trench", Point(41.781, -88.0017)),
    SampleSite("Ridge Road Yard", Point(41.8103, -88.0174)),
    TruckType.TANDEM, "Trench spoil", Unit.CUBIC_YARDS, RateBasis.PER_LOAD, 6_800,
)  # fmt: skip
CREWS = (STONE_CREW, BASE_CREW, CLAY_CREW, SAND_CREW, SPOIL_CREW)

TEST_HAULER = Hauler(STONE_CREW, "214", DRIVER)
SIMULATED_HAULERS = [
    *create_haulers(
        STONE_CREW,
        {"207": "Luis Herrera", "211": "Tasha Green", "218": "Ben Kowalski", "223": "Rosa Medina"},
    ),
    *create_haulers(BASE_CREW, {"41": "Earl Dawson", "44": "Nina Petrov", "52": "Omar Haddad"}),
    *create_haulers(CLAY_CREW, {"B3": "Cody Barnes", "B6": "Marta Silva", "B8": "Jamal Wright"}),
    *create_haulers(SAND_CREW, {"230": "Hector Ruiz", "236": "Kim Larson"}),
    *create_haulers(SPOIL_CREW, {"B11": "Pete Olsen", "B12": "Gloria Tran"}),
]
DAILY_HAULERS = [TEST_HAULER, *SIMULATED_HAULERS]
# Free to be assigned to the open requests.
SPARE_HAULERS = create_haulers(
    STONE_CREW, {"240": "Andre Mills", "242": "Joy Becker", "245": "Victor Salas"}
)
HAULERS = [*DAILY_HAULERS, *SPARE_HAULERS]
PEOPLE = [MANAGER, SUPERINTENDENT, *DISPATCHERS.values(), *(hauler.driver for hauler in HAULERS)]
