"""The health check."""

from typing import Literal

from fastapi import APIRouter
from sqlalchemy import text

from dumpscout.database import SessionDependency
from dumpscout.errors import DATABASE_UNAVAILABLE, declare_errors
from dumpscout.schemas import ApiModel

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health", responses=declare_errors(DATABASE_UNAVAILABLE))
async def check_health(session: SessionDependency) -> Health:
    await session.execute(text("SELECT 1"))
    return Health(status="ok")
