"""Replaces generated ids and credentials with ones that exist, so that handlers accept them."""

from uuid import uuid4

from tests.accounts.requests import PASSWORD, extract_code, request_reset
from tests.factories import build_image, report_dump, upload_photo


async def insert_real_values(value, *, client, sent_mails, field_name=None):
    """Returns a copy of value, a generated body or set of parameters. client is signed in."""
    context = {"client": client, "sent_mails": sent_mails}
    if isinstance(value, dict):
        return {
            name: await insert_real_values(item, field_name=name, **context)
            for name, item in value.items()
        }
    if isinstance(value, list):
        return [await insert_real_values(item, **context) for item in value]
    match field_name:
        case "dumpId" | "dump_id":
            return (await report_dump(client))["dumpId"]
        case "event_id":
            return (await report_dump(client))["eventId"]
        case "storageKey" | "storage_key":
            return (await upload_photo(client))["storageKey"]
        case "localId":
            return str(uuid4())
        case "file":
            return build_image()
        case "email":
            return (await client.get("/me")).json()["email"]
        case "password":
            return PASSWORD
        case "code":
            await request_reset(client, (await client.get("/me")).json()["email"])
            return extract_code(sent_mails[-1].body)
        case "accessToken":
            return "dev-facebook:7:Eva"
        case "idToken":
            return None
    return value
