"""The dumps that screenshots and end-to-end tests find by name, and the demo user's history."""

from dataclasses import replace

from dev.seed.histories import DemoDump, DemoEvent, DemoPhoto
from dev.seed.places import Offset, build_town_place
from dev.seed.scenes import SCENE_BY_PICTURE
from dev.seed.users import DEMO_EMAIL, JANA_EMAIL, MARTIN_EMAIL, VETERAN_EMAIL
from greenpin.enums import WasteType

OFFSET_BY_PLACE_NAME: dict[str, Offset] = {
    "Willow Lane": (130, 202),
    "Old Quarry": (-420, 442),
    "River Path": (832, -172),
    "Garage Row": (-290, -130),
    "Former Brickworks": (480, 560),
    "Mill Road": (-1180, 210),
    "North Field": (160, 1740),
    "Kiln Street": (620, 140),
    "Cemetery Wall": (-140, 760),
    "Water Tower": (300, 1080),
    "Sports Ground": (-640, -60),
}

BRICKWORKS_NOTE = (
    "The whole yard behind the old kiln is being used as a tip. From the gate you can see tyres, "
    "a sofa, a washing machine and a heap of bricks, and further in there are bags of kitchen "
    "waste, broken glass, garden cuttings and a television. One red drum smells of solvent and has "
    "started to leak, so please keep children and dogs away from it. The gate on the north side is "
    "never locked, and a truck can turn by the chimney. It will take at least ten people, strong "
    "gloves and a large skip to clean it up."
)


def build_dump(place_name: str, picture: str, report: DemoEvent, *events: DemoEvent) -> DemoDump:
    scene = SCENE_BY_PICTURE[picture]
    return DemoDump(
        place=build_town_place(place_name, OFFSET_BY_PLACE_NAME[place_name]),
        picture=picture,
        size=scene.sizes[0],
        types=scene.types,
        events=[replace(report, note=report.note or scene.notes[0]), *events],
    )


def build_brickworks_dump() -> DemoDump:
    """Has the longest note, author name and type list that the API accepts."""
    photos = [DemoPhoto("brickworks"), DemoPhoto("ravine"), DemoPhoto("barrels")]
    report = DemoEvent("create", 12.2, VETERAN_EMAIL, BRICKWORKS_NOTE, photos=photos)
    return replace(build_dump("Former Brickworks", "rubble", report), types=list(WasteType))


FIXED_DUMPS = [
    build_dump(
        "Willow Lane",
        "appliance",
        DemoEvent(
            "create", 9.1, JANA_EMAIL, photos=[DemoPhoto("appliance"), DemoPhoto("appliance", 2)]
        ),
        DemoEvent("update", 2.05, None, "Still here, and the bags have started to tear."),
    ),
    build_dump(
        "Old Quarry",
        "rubble",
        DemoEvent("create", 16.2, DEMO_EMAIL),
        DemoEvent("update", 8.1, DEMO_EMAIL, "A second load has been added."),
        DemoEvent("update", 0.08, DEMO_EMAIL, "Still here."),
    ),
    build_dump(
        "River Path",
        "bottles",
        DemoEvent("create", 6.1, MARTIN_EMAIL),
        DemoEvent("clean", 1.05, DEMO_EMAIL, "One bag, and all of it went to recycling."),
    ),
    build_dump(
        "Garage Row",
        "sofa",
        DemoEvent("create", 48.2, None),
        DemoEvent("clean", 35.1, MARTIN_EMAIL, "Collected with the bulky waste."),
    ),
    build_dump(
        "Garage Row",
        "electronics",
        DemoEvent("create", 11.1, MARTIN_EMAIL),
        DemoEvent("update", 3.1, DEMO_EMAIL),
    ),
    build_brickworks_dump(),
    build_dump("Mill Road", "tyres", DemoEvent("create", 21.1, DEMO_EMAIL)),
    build_dump(
        "North Field",
        "scrap",
        DemoEvent("create", 16.1, DEMO_EMAIL),
        DemoEvent("update", 8.2, DEMO_EMAIL),
        DemoEvent("clean", 3.2, DEMO_EMAIL, "The scrapyard took everything."),
    ),
    build_dump("Kiln Street", "bags", DemoEvent("create", 0.03, DEMO_EMAIL)),
    build_dump("Cemetery Wall", "garden", DemoEvent("create", 1.1, DEMO_EMAIL, anonymous=True)),
    build_dump(
        "Water Tower",
        "mattress",
        DemoEvent("create", 8.15, DEMO_EMAIL),
        DemoEvent("clean", 4.1, JANA_EMAIL, "Borrowed a trailer and took it away."),
    ),
    build_dump(
        "Sports Ground",
        "paint",
        DemoEvent("create", 5.1, DEMO_EMAIL),
        DemoEvent("update", 1.15, DEMO_EMAIL, "The rain is washing paint into the grass."),
    ),
]
