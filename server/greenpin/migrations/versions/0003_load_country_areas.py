"""Load the country borders. greenpin/countries/README.md describes the file."""

import lzma
from importlib.resources import files

import sqlalchemy as sa
from alembic import op

revision = "0003"
down_revision = "0002"

INSERT_AREAS = sa.text(r"""
    INSERT INTO country_areas (country_code, priority, area)
    SELECT fields[1], fields[2]::integer,
           ST_SetSRID(ST_GeomFromTWKB(decode(fields[3], 'hex')), 4326)
    FROM unnest(string_to_array(:tsv, E'\n')) AS line, string_to_array(line, E'\t') AS fields
""")


def upgrade() -> None:
    compressed_tsv = files("greenpin.countries").joinpath("areas.tsv.xz").read_bytes()
    op.get_bind().execute(INSERT_AREAS, {"tsv": lzma.decompress(compressed_tsv).decode().strip()})
    op.execute("ANALYZE country_areas")
