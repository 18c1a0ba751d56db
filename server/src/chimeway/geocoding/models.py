"""The search tables. Each has one partition per region version."""

from geoalchemy2 import Geometry
from sqlalchemy import Column, Index, Text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlmodel import Field, SQLModel

PARTITIONING = {"postgresql_partition_by": "LIST (version_id)"}


class SearchFeature(SQLModel, table=True):
    """A street, a postcode or a named place."""

    __tablename__ = "search_feature"
    __table_args__ = (Index("ix_search_feature_lexemes", "lexemes", postgresql_using="gin"), PARTITIONING)

    version_id: int = Field(primary_key=True)
    id: int = Field(primary_key=True)
    lat: float
    lon: float
    importance: float
    street_id: int | None
    """Selects the addresses among which a house number is looked up."""
    lexemes: str = Field(sa_type=TSVECTOR)
    name: str
    address: str
    category: str
    """A key of `categories.CATEGORIES`."""
    search_names: str
    """The normalized names, one per line, with the displayed name first."""
    context: str
    """The normalized words of the feature's street, postcodes and localities."""


class SearchAddress(SQLModel, table=True):
    __tablename__ = "search_address"
    __table_args__ = (
        Index("ix_search_address_geometry", "geometry", postgresql_using="spgist"),
        PARTITIONING,
    )

    version_id: int = Field(primary_key=True)
    id: int = Field(primary_key=True)
    street_id: int | None = Field(index=True)
    """NULL for a duplicate of a nearby address, which only reverse lookup reads."""
    house_key: str
    name: str
    address: str
    geometry: bytes = Field(
        sa_column=Column(Geometry("POINT", srid=4326, spatial_index=False), nullable=False)
    )


class SearchShape(SQLModel, table=True):
    """A feature's full geometry, for reverse lookup. A separate table keeps the feature rows narrow."""

    __tablename__ = "search_shape"
    __table_args__ = (Index("ix_search_shape_geometry", "geometry", postgresql_using="gist"), PARTITIONING)

    version_id: int = Field(primary_key=True)
    feature_id: int = Field(primary_key=True)
    geometry: bytes = Field(sa_column=Column(Geometry(srid=4326, spatial_index=False), nullable=False))


class SearchTerm(SQLModel, table=True):
    """The vocabulary from which a mistyped word is corrected."""

    __tablename__ = "search_term"
    __table_args__ = (
        Index(
            "ix_search_term_trigrams", "term", postgresql_using="gin", postgresql_ops={"term": "gin_trgm_ops"}
        ),
        Index("ix_search_term_typo_keys", "typo_keys", postgresql_using="gin"),
        PARTITIONING,
    )

    version_id: int = Field(primary_key=True)
    term: str = Field(primary_key=True)
    typo_keys: list[str] = Field(sa_column=Column(ARRAY(Text), nullable=False))
