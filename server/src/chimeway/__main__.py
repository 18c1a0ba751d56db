"""The entry point of the `chimeway` command."""

import sys


def main() -> None:
    # Every spawned child process imports this module, so its top level must not load the whole server.
    from chimeway.settings import InvalidSettingError, get_settings

    # Before the imports below, because the Celery application reads the settings on import.
    try:
        get_settings()
    except InvalidSettingError as error:
        sys.exit(str(error))

    from chimeway.auth.tokens import InvalidSecretError
    from chimeway.cli import app
    from chimeway.regions.errors import RegionError
    from chimeway.schema_setup import DatabaseSetupError

    try:
        app()
    except (DatabaseSetupError, InvalidSecretError, RegionError) as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()
