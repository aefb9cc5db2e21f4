from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Query
from fastapi.responses import StreamingResponse

from loadstamp.auth.dependencies import Reviewer
from loadstamp.authorization import get_visible, select_visible_projects
from loadstamp.date_range import check_date_range
from loadstamp.dependencies import Database
from loadstamp.reports.csv_export import stream_csv
from loadstamp.reports.schemas import ReportOut
from loadstamp.reports.service import build_report
from loadstamp.reports.timings import ReportScope
from loadstamp.schemas import CalendarDate

router = APIRouter(tags=["reports"])


async def get_report_scope(
    db: Database,
    user: Reviewer,
    project_id: UUID,
    start_date: Annotated[CalendarDate, Query(alias="startDate")],
    end_date: Annotated[CalendarDate, Query(alias="endDate")],
) -> ReportScope:
    project = await get_visible(db, select_visible_projects(user), project_id)
    check_date_range(start_date, end_date)
    return ReportScope(user, project, start_date, end_date)


RequestedScope = Annotated[ReportScope, Depends(get_report_scope)]


@router.get("/projects/{project_id}/report")
async def get_report(db: Database, scope: RequestedScope) -> ReportOut:
    return await build_report(db, scope)


@router.get("/projects/{project_id}/report.csv", response_class=StreamingResponse)
async def export_report_csv(db: Database, scope: RequestedScope) -> StreamingResponse:
    file_name = f"tickets-{scope.start_date}-{scope.end_date}.csv"
    headers = {
        "Content-Disposition": f'attachment; filename="{file_name}"',
        "Cache-Control": "no-store",
    }
    return StreamingResponse(stream_csv(db, scope), media_type="text/csv", headers=headers)
