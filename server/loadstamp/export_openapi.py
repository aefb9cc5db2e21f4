"""Write the OpenAPI document to `openapi.json` in the working directory."""

import json
from pathlib import Path

from loadstamp.app import create_api

if __name__ == "__main__":
    Path("openapi.json").write_text(json.dumps(create_api().openapi(), indent=2) + "\n")
