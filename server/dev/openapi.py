"""Prints the OpenAPI document. It needs no database."""

import json

from dev.app import create_app_with_fakes

if __name__ == "__main__":
    print(json.dumps(create_app_with_fakes().openapi(), indent=2))
