"""Generates most demo dumps from a constant random seed."""

from random import Random

from dev.seed.fixed_dumps import OFFSET_BY_PLACE_NAME
from dev.seed.histories import DemoDump, DemoEvent, DemoPhoto
from dev.seed.places import FOREIGN_PLACES, Place, generate_town_places
from dev.seed.scenes import CLEANING_NOTES, SCENE_BY_PICTURE, UPDATE_NOTES
from dev.seed.users import RESIDENT_NAME_BY_EMAIL, VETERAN_EMAIL

RANDOM_SEED = 1
MAX_AGE_DAYS = 150
UPDATE_PROBABILITY = 0.3
CLEANING_PROBABILITY = 0.4

# The veteran is the author of half of the signed-in events, which earns every badge.
ACCOUNT_EMAILS = [*RESIDENT_NAME_BY_EMAIL, *[VETERAN_EMAIL] * len(RESIDENT_NAME_BY_EMAIL)]
REPORTER_EMAILS = [*ACCOUNT_EMAILS, None, None, None]


def generate_dumps() -> list[DemoDump]:
    random = Random(RANDOM_SEED)
    town_places = generate_town_places(random, reserved_offsets=list(OFFSET_BY_PLACE_NAME.values()))
    return [generate_dump(random, place=place) for place in town_places + FOREIGN_PLACES]


def generate_dump(random: Random, *, place: Place) -> DemoDump:
    picture, scene = random.choice(list(SCENE_BY_PICTURE.items()))
    photos = [DemoPhoto(picture, crop_index) for crop_index in range(random.choice([1, 1, 2, 3]))]
    age_days = random.uniform(2, MAX_AGE_DAYS)
    note = random.choice([*scene.notes, *scene.notes, None])
    events = [DemoEvent("create", age_days, random.choice(REPORTER_EMAILS), note, photos=photos)]
    if random.random() < UPDATE_PROBABILITY:
        age_days *= random.uniform(0.3, 0.9)
        note = random.choice([*UPDATE_NOTES, None])
        events.append(DemoEvent("update", age_days, random.choice(REPORTER_EMAILS), note))
    if random.random() < CLEANING_PROBABILITY:
        age_days *= random.uniform(0.3, 0.9)
        note = random.choice([*CLEANING_NOTES, None])
        events.append(DemoEvent("clean", age_days, random.choice(ACCOUNT_EMAILS), note))
    return DemoDump(place, picture, random.choice(scene.sizes), scene.types, events)
