"""What each picture in dev/pictures shows, so that a report's fields match its photo."""

from dataclasses import dataclass

from greenpin.enums import DumpSize, WasteType


@dataclass(frozen=True)
class Scene:
    cleaned_picture: str
    sizes: list[DumpSize]
    types: list[WasteType]
    notes: list[str]


SCENE_BY_PICTURE = {
    "appliance": Scene(
        "cleaned",
        [DumpSize.CAR],
        [WasteType.ELECTRONICS, WasteType.HOUSEHOLD, WasteType.PLASTIC],
        [
            "A washing machine and several bags, just behind the last trees.",
            "Old washing machine on the verge. It will take two people to lift.",
        ],
    ),
    "bags": Scene(
        "cleaned-fence",
        [DumpSize.WHEELBARROW, DumpSize.BAG],
        [WasteType.HOUSEHOLD, WasteType.PLASTIC],
        ["Five full bags against the fence.", "Kitchen waste. The crows have found it already."],
    ),
    "barrels": Scene(
        "cleaned-quarry",
        [DumpSize.CAR],
        [WasteType.HAZARDOUS, WasteType.METAL],
        ["Three drums, and one is leaking oil. Do not touch.", "Strong smell of solvent."],
    ),
    "bottles": Scene(
        "cleaned-river",
        [DumpSize.BAG, DumpSize.HANDFUL],
        [WasteType.PLASTIC, WasteType.GLASS],
        ["Bottles and cans left after a picnic.", "Some of the glass is broken, so bring gloves."],
    ),
    "electronics": Scene(
        "cleaned-garages",
        [DumpSize.CAR, DumpSize.WHEELBARROW],
        [WasteType.ELECTRONICS],
        ["A fridge and two smashed televisions.", "Someone emptied a cellar here overnight."],
    ),
    "garden": Scene(
        "cleaned",
        [DumpSize.WHEELBARROW, DumpSize.CAR],
        [WasteType.ORGANIC],
        ["Branches and leaves from the allotments.", "Hedge cuttings, blocking half of the path."],
    ),
    "mattress": Scene(
        "cleaned-forest",
        [DumpSize.CAR, DumpSize.WHEELBARROW],
        [WasteType.HOUSEHOLD],
        ["A soaked mattress and bags of clothes.", "About twenty steps off the track."],
    ),
    "paint": Scene(
        "cleaned-fence",
        [DumpSize.WHEELBARROW, DumpSize.BAG],
        [WasteType.CONSTRUCTION, WasteType.HAZARDOUS],
        ["Paint tins and planks. One tin has spilled.", "Leftovers from a renovation."],
    ),
    "rubble": Scene(
        "cleaned-quarry",
        [DumpSize.CAR],
        [WasteType.CONSTRUCTION],
        ["Bricks and concrete, tipped from a truck.", "Building rubble. A van can get close."],
    ),
    "scrap": Scene(
        "cleaned",
        [DumpSize.WHEELBARROW, DumpSize.CAR],
        [WasteType.METAL],
        ["Rusty roof sheets and an old bicycle.", "Sharp edges, and children play nearby."],
    ),
    "sofa": Scene(
        "cleaned-garages",
        [DumpSize.CAR],
        [WasteType.HOUSEHOLD, WasteType.OTHER],
        ["A sofa and a lamp in front of the garages.", "Furniture left behind after a move."],
    ),
    "tyres": Scene(
        "cleaned-forest",
        [DumpSize.WHEELBARROW, DumpSize.CAR],
        [WasteType.OTHER],
        ["Eight car tyres at the edge of the wood.", "Tyres again, in the same spot as last year."],
    ),
}

UPDATE_NOTES = [
    "Still here.",
    "It has grown since last week.",
    "Walked past today, and nothing has changed.",
    "The wind is starting to spread it.",
]
CLEANING_NOTES = [
    "All gone. It took three of us an hour.",
    "Taken to the collection yard.",
    "The town sent a truck this morning.",
    "Cleared with the neighbours. Thanks, everyone!",
]
