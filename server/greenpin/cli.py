"""The operator's command, `greenpin`."""

import asyncio
import os
import sys
from collections.abc import Awaitable, Callable
from functools import wraps
from uuid import UUID

import click
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession

from greenpin.accounts.deletion import delete_user
from greenpin.config import Settings, SettingsError, load_settings
from greenpin.database import is_database_migrated, migrate_database, open_standalone_session
from greenpin.errors import ApiError
from greenpin.events.service import remove_event
from greenpin.jobs.worker import run_worker
from greenpin.moderation.accounts import ban_user, find_user
from greenpin.moderation.flags import describe_flags, dismiss_flags, load_open_flags
from greenpin.production.app import run_server
from greenpin.production.settings import ProductionSettings

ACCOUNT_HELP = "ACCOUNT is an e-mail address, an account id, or the id of any event of the account."


@click.group()
@click.version_option(package_name="greenpin")
def dispatch_command() -> None:
    """Runs and moderates a Greenpin server. Settings are environment variables."""


def load_checked_settings() -> ProductionSettings:
    settings = load_settings(ProductionSettings)
    if not os.access(settings.photo_directory, os.W_OK):
        raise SettingsError(f"PHOTO_DIRECTORY: {settings.photo_directory} is not writable")
    if not is_database_migrated(settings.database_url):
        raise SettingsError("DATABASE_URL: the schema is not current; run `greenpin migrate`")
    return settings


def pass_session(command: Callable[..., Awaitable[str]]) -> Callable[..., None]:
    """Calls command with a session and the settings, commits, and prints its result."""

    async def run_in_session(settings: Settings, **arguments: object) -> str:
        async with open_standalone_session(settings.database_url) as session:
            return await command(session, settings, **arguments)

    @wraps(command)
    def run_command(**arguments: object) -> None:
        click.echo(asyncio.run(run_in_session(load_checked_settings(), **arguments)))

    return run_command


@dispatch_command.command("migrate")
def run_migrate() -> None:
    """Create or upgrade the database schema."""
    migrate_database(load_settings(ProductionSettings).database_url)
    click.echo("The schema is current")


@dispatch_command.command("serve", context_settings={"show_default": True})
@click.option("--host", default="127.0.0.1", help="The address to listen on.")
@click.option("--port", default=8000, type=click.IntRange(1, 65535), envvar="API_PORT")
@click.option("--workers", default=1, type=click.IntRange(min=1), help="The number of processes.")
def run_serve(host: str, port: int, workers: int) -> None:
    """Serve the API."""
    settings = load_checked_settings()
    click.echo(f"Starting on {host}:{port} with --workers={workers}")
    run_server(settings=settings, host=host, port=port, worker_count=workers)


@dispatch_command.command("worker")
def run_jobs() -> None:
    """Run the scheduled jobs."""
    settings = load_checked_settings()
    if settings.redis_url is None:
        raise SettingsError("REDIS_URL: must be set for the worker")
    run_worker(settings)


@dispatch_command.command("list-flags")
@pass_session
async def run_list_flags(session: AsyncSession, settings: Settings) -> str:
    """List the events that have open flags."""
    descriptions = [
        await describe_flags(session, event=event, flags=flags, settings=settings)
        for event, flags in (await load_open_flags(session)).items()
    ]
    return "\n\n".join(descriptions) or "No open flags"


@dispatch_command.command("dismiss-flags")
@click.argument("event_id", type=click.UUID)
@pass_session
async def run_dismiss_flags(session: AsyncSession, settings: Settings, event_id: UUID) -> str:
    """Close an event's flags and keep the event."""
    flag_count = await dismiss_flags(session, event_id=event_id)
    if flag_count == 0:
        raise click.ClickException(f"EVENT_ID {event_id} has no open flags")
    return f"Flags dismissed: {flag_count}"


@dispatch_command.command("remove-event")
@click.argument("event_id", type=click.UUID)
@pass_session
async def run_remove_event(session: AsyncSession, settings: Settings, event_id: UUID) -> str:
    """Delete an event with its note, photos and flags."""
    await remove_event(session, event_id=event_id, settings=settings)
    return f"Removed event {event_id}"


@dispatch_command.command("ban-account", epilog=ACCOUNT_HELP)
@click.argument("account")
@pass_session
async def run_ban_account(session: AsyncSession, settings: Settings, account: str) -> str:
    """Revoke an account's tokens and refuse its sign-ins."""
    user = await find_user(session, reference=account)
    ban_user(user)
    return f"Banned account {user.id}"


@dispatch_command.command("unban-account", epilog=ACCOUNT_HELP)
@click.argument("account")
@pass_session
async def run_unban_account(session: AsyncSession, settings: Settings, account: str) -> str:
    """Let a banned account sign in again."""
    user = await find_user(session, reference=account)
    user.banned_at = None
    return f"Unbanned account {user.id}"


@dispatch_command.command("delete-account", epilog=ACCOUNT_HELP)
@click.argument("account")
@pass_session
async def run_delete_account(session: AsyncSession, settings: Settings, account: str) -> str:
    """Delete an account and anonymize its events."""
    user = await find_user(session, reference=account)
    await delete_user(session, user=user, settings=settings)
    return f"Deleted account {user.id}"


def main(arguments: list[str] | None = None) -> None:
    """Reports each expected failure as one line, without a stack trace."""
    try:
        dispatch_command(arguments, prog_name="greenpin")
    except SettingsError as error:
        sys.exit(f"Error: {error}")
    except ApiError as error:
        sys.exit(f"Error: {error.message}")
    except DBAPIError as error:
        sys.exit(f"Error: DATABASE_URL: {' '.join(str(error.orig).split())}")
