from tests.factories import LAT, LNG


async def read_public_responses(client, dump_id):
    """Returns the text of every response, page and export that shows the dump."""
    paths = [
        f"/dumps/{dump_id}",
        f"/share/{dump_id}",
        "/dumps",
        "/tiles/0/0/0",
        "/export.csv",
        "/export.geojson",
        "/open311/v2/requests.json",
    ]
    responses = [await client.get(path) for path in paths]
    responses.append(await client.post("/dumps/check", params={"lat": LAT, "lng": LNG}))
    return "\n".join(response.raise_for_status().text for response in responses)
