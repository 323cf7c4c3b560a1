"""Close the generations of public links, so that their next import omits more hidden data"""

from alembic import op

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    # A public generation never receives updates, so closing it loses nothing.
    op.execute("UPDATE generations SET is_closed = true WHERE is_public")


def downgrade() -> None:
    pass
