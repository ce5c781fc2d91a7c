from fastapi import APIRouter

router = APIRouter(tags=["fatigue status"])
