"""Prints the OpenAPI document. `npm run generate:api` stores it as openapi.json."""

import json

from dotcade_server.app import create_api

if __name__ == "__main__":
    print(json.dumps(create_api().openapi(), indent=2))
