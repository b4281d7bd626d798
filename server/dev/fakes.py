"""Stand-ins for SMTP and Facebook."""

import re

from greenpin.accounts.facebook import FacebookProfile, FacebookRejectedError
from greenpin.models import OutboxMail

ACCESS_TOKEN_PATTERN = re.compile(r"dev-facebook:(?P<id>[\w.-]{1,100}):(?P<name>.+)")


async def print_mail(mail: OutboxMail) -> None:
    print(f"\nMail to {mail.recipient}: {mail.subject}\n\n{mail.body}", flush=True)


class FakeFacebookVerifier:
    """Accepts the access token dev-facebook:<id>:<display name> and nothing else."""

    async def verify_access_token(self, access_token: str) -> FacebookProfile:
        match = ACCESS_TOKEN_PATTERN.fullmatch(access_token)
        if match is None:
            raise FacebookRejectedError("accessToken must be dev-facebook:<id>:<display name>")
        return FacebookProfile(id=match["id"], name=match["name"])

    async def verify_id_token(self, id_token: str, nonce: str) -> FacebookProfile:
        raise FacebookRejectedError("the development server accepts no idToken")
