from fastapi import APIRouter

from loadstamp.tickets import document_routes, driver_routes, read_routes, review_routes

router = APIRouter(tags=["tickets"])
router.include_router(driver_routes.router)
router.include_router(read_routes.router)
router.include_router(review_routes.router)
router.include_router(document_routes.router)
