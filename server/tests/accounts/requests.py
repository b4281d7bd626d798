"""Sends the account requests with valid defaults. fields are camelCase overrides."""

import re

EMAIL = "name@example.org"
PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"


async def sign_up(client, **fields):
    body = {"email": EMAIL, "password": PASSWORD, "displayName": "Jana", "locale": "en"}
    return await client.post("/auth/signup", json=body | fields)


async def log_in(client, **fields):
    return await client.post("/auth/login", json={"email": EMAIL, "password": PASSWORD} | fields)


async def request_reset(client, email=EMAIL):
    return await client.post("/auth/reset", json={"email": email})


async def confirm_reset(client, code, **fields):
    body = {"email": EMAIL, "code": code, "password": NEW_PASSWORD}
    return await client.post("/auth/reset/confirm", json=body | fields)


async def get_account(client, token):
    return await client.get("/me", headers={"Authorization": f"Bearer {token}"})


def extract_code(mail_body):
    return re.search(r"\d{6}", mail_body)[0]


def get_error(response):
    return response.status_code, response.json()["code"]
