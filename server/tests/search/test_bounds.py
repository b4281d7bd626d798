import pytest

from greenpin.bounds import Bounds, parse_bounds


@pytest.mark.parametrize("text", ["-4,40,-3.5,41", " -4, 40, -3.5, 41 ", "−4,40,−3.5,41"])
def test_bbox_is_parsed_as_people_type_it(text):
    assert parse_bounds(text) == Bounds(west=-4, south=40, east=-3.5, north=41)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("1,2,3", "must contain 4 numbers, received 3"),
        ("1,2,x,4", "east must be a number"),
        ("nan,2,3,4", "west must be between -180 and 180"),
        ("1,2,3,91", "north must be between -90 and 90"),
        ("1,5,3,4", "south 5.0 must not exceed north 4.0"),
        ([1, 2, 3, 4], "must be a string"),
    ],
)
def test_malformed_bbox_names_the_cause(text, expected_message):
    with pytest.raises(ValueError, match=expected_message):
        parse_bounds(text)


@pytest.mark.parametrize(
    ("lat", "lng", "expected"), [(48, 17, True), (49, 18, True), (50, 17, False), (48, 19, False)]
)
def test_bounds_contain_points_up_to_their_edges(lat, lng, expected):
    assert parse_bounds("17,48,18,49").contains_point(lat=lat, lng=lng) is expected


@pytest.mark.parametrize(("lng", "expected"), [(179.5, True), (-179.5, True), (0, False)])
def test_bounds_across_the_antimeridian_contain_both_sides(lng, expected):
    assert parse_bounds("179,-20,-179,-10").contains_point(lat=-15, lng=lng) is expected
