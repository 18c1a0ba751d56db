"""The hazard endpoints."""

from typing import Annotated

from fastapi import APIRouter, Query, Response
from pydantic import TypeAdapter, ValidationError

from chimeway.auth.accounts import AccountId, open_account_transaction
from chimeway.database import create_session
from chimeway.errors import ApiError
from chimeway.hazards.bounding_box import BoundingBox, ValidBoundingBox
from chimeway.hazards.broadcast import publish_hazard
from chimeway.hazards.pages import CURSOR_PATTERN, MAX_PAGE_SIZE, load_account_page, load_box_page
from chimeway.hazards.reports import store_report
from chimeway.hazards.schemas import Hazard, HazardPage, HazardSubmission
from chimeway.schemas import Timestamp

router = APIRouter(tags=["hazards"])

BOX_ADAPTER: TypeAdapter[BoundingBox] = TypeAdapter(ValidBoundingBox)
BoxText = Annotated[
    str,
    Query(
        description="`west,south,east,north` in degrees. `west > east` crosses the antimeridian.",
        examples=["5.05,52.05,5.2,52.13"],
    ),
]
Cursor = Annotated[
    str | None, Query(pattern=CURSOR_PATTERN, description="`nextCursor` of the previous page.")
]
PageSize = Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)]


@router.post(
    "/hazards", status_code=201, responses={200: {"model": Hazard, "description": "The id is already stored"}}
)
def submit_hazard(submission: HazardSubmission, account_id: AccountId, response: Response) -> Hazard:
    with open_account_transaction(account_id) as session:
        hazard, is_new = store_report(session, account_id, submission)
    if is_new:
        publish_hazard(hazard)
    else:
        response.status_code = 200
    return hazard


@router.get("/hazards", response_model=HazardPage)
def get_hazards(
    bbox: BoxText, since: Timestamp | None = None, cursor: Cursor = None, limit: PageSize = MAX_PAGE_SIZE
) -> Response:
    """List the reports of the last 90 days in a box."""
    try:
        box = BOX_ADAPTER.validate_python(bbox)
    except ValidationError as error:
        message = f"query.bbox must be west,south,east,north in degrees: {error.errors()[0]['msg']}"
        raise ApiError(422, "invalid_request", message) from error
    with create_session() as session, session.begin():
        return Response(load_box_page(session, box, since, cursor, limit), media_type="application/json")


@router.get("/account/hazards", response_model=HazardPage)
def get_account_hazards(
    account_id: AccountId, cursor: Cursor = None, limit: PageSize = MAX_PAGE_SIZE
) -> Response:
    """List the caller's reports."""
    with open_account_transaction(account_id) as session:
        return Response(load_account_page(session, account_id, cursor, limit), media_type="application/json")
