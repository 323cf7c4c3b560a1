"""Extensions, the name collation and the functions behind generated columns"""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS pg_trgm")
    # "kn" compares runs of digits by their numeric value.
    op.execute("CREATE COLLATION german_natural (provider = icu, locale = 'de-u-kn-true')")
    op.execute(r"""
        CREATE FUNCTION remove_diacritics(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN replace(
            regexp_replace(
                lower(normalize(value, NFKD) COLLATE "und-x-icu"), '[\u0300-\u036f]', '', 'g'
            ),
            'ß',
            'ss'
        )
    """)
    op.execute(r"""
        CREATE FUNCTION fold_search_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN regexp_replace(remove_diacritics(value), '([aou])e+', '\1', 'g')
    """)
    op.execute(r"""
        CREATE FUNCTION build_search_text(labels text[]) RETURNS text
        LANGUAGE sql IMMUTABLE PARALLEL SAFE
        RETURN fold_search_text(array_to_string(labels, E'\n'))
            || E'\n' || remove_diacritics(array_to_string(labels, E'\n'))
    """)


def downgrade() -> None:
    op.execute("DROP FUNCTION build_search_text, fold_search_text, remove_diacritics")
    op.execute("DROP COLLATION german_natural")
    op.execute("DROP EXTENSION pg_trgm")
