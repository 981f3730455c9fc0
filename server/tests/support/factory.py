"""Arranges records through the API and the services that production uses."""

import itertools
from functools import partial

import pyotp
from httpx import ASGITransport, AsyncClient

from dev.sample_customers import create_user
from dev.sample_products import BUSINESS_LOAN
from kipdee.applications.models import LoanApplication
from kipdee.audit.decisions import Decision
from kipdee.auth.sessions import start_auth_session
from kipdee.collateral.models import Collateral
from kipdee.database import open_session
from kipdee.kyc.decisions import approve_kyc, reject_kyc
from kipdee.kyc.models import KycProfile, KycRejectionReason
from kipdee.passwords import password_helper
from kipdee.products.models import LoanProduct
from kipdee.staff.models import StaffMember, StaffRole
from tests.support.applications import (
    APPLICATION_DECISION_BY_STATUS,
    STATUS_PATHS,
    post_application,
    post_submit,
    post_withdraw,
    reload_application,
)
from tests.support.collateral import (
    COLLATERAL_DECISION_BY_STATUS,
    post_collateral,
    reload_collateral,
)
from tests.support.kyc import create_kyc_body

PASSWORD = "correct-horse-1"
HASHED_PASSWORD = password_helper.hash(PASSWORD)


class CustomerClient(AsyncClient):
    """An HTTP client that sends one customer's access token."""

    def __init__(self, app, identifier, tokens):
        super().__init__(
            transport=ASGITransport(app),
            base_url="https://testserver",
            headers={"Authorization": f"Bearer {tokens.access_token}"},
        )
        self.identifier = identifier
        self.user_id = tokens.user_id
        self.tokens = tokens


class Factory:
    def __init__(self, app):
        self.app = app
        self.engine = app.state.engine
        self.sequence = itertools.count(1)

    async def create_customer(self, identifier=None):
        identifier = identifier or f"+8562077{next(self.sequence):06}"
        async with open_session(self.engine) as session:
            user = await create_user(session, identifier, HASHED_PASSWORD)
            tokens = await start_auth_session(session, user.id)
        return CustomerClient(self.app, identifier, tokens)

    async def sign_in(self, customer):
        """Return a client with a new `AuthSession` of the same customer."""
        async with open_session(self.engine) as session:
            tokens = await start_auth_session(session, customer.user_id)
        return CustomerClient(self.app, customer.identifier, tokens)

    async def create_staff(self, role=StaffRole.OFFICER):
        staff = StaffMember(
            email=f"staff{next(self.sequence)}@example.com",
            name="Kham Vongsa",
            role=role,
            hashed_password=HASHED_PASSWORD,
            totp_secret=pyotp.random_base32(),
            last_totp_step=0,
        )
        async with open_session(self.engine) as session:
            session.add(staff)
        return staff

    async def apply_decision(self, decide, model, record_id, *arguments, note=None, version=None):
        """Call the service function `decide` as an officer, on the current version by default."""
        officer = await self.create_staff()
        async with open_session(self.engine) as session:
            record = await session.get_one(model, record_id)
            decision = Decision(officer.id, record.id, version or record.version, note)
            await decide(session, decision, *arguments)

    async def create_kyc(self, customer, status="approved", **overrides):
        body = await create_kyc_body(customer, **overrides)
        profile = (await customer.put("/kyc", json=body)).raise_for_status().json()
        if status != "draft":
            await self.change_kyc_status(customer, profile, "pending")
        if status in ("approved", "rejected"):
            await self.change_kyc_status(customer, profile, status)
        return (await customer.get("/kyc")).json()

    async def change_kyc_status(self, customer, profile, status):
        if status == "pending":
            (await customer.post("/kyc/submit")).raise_for_status()
        elif status == "approved":
            await self.apply_decision(approve_kyc, KycProfile, profile["id"])
        else:
            reject = partial(reject_kyc, reason=KycRejectionReason.PHOTO_UNCLEAR)
            await self.apply_decision(reject, KycProfile, profile["id"], note="Too dark")

    async def create_approved_customer(self, identifier=None, **kyc_overrides):
        customer = await self.create_customer(identifier)
        await self.create_kyc(customer, "approved", **kyc_overrides)
        return customer

    async def create_product(self, **overrides):
        """Store BUSINESS_LOAN with `overrides` as column values, and return the `LoanProduct`."""
        product = LoanProduct(**BUSINESS_LOAN.model_dump() | overrides)
        async with open_session(self.engine) as session:
            session.add(product)
        return product

    async def update_product(self, product_id, **values):
        async with open_session(self.engine) as session:
            (await session.get_one(LoanProduct, product_id)).assign_values(values)

    async def create_collateral(
        self, customer, status="unverified", collateral_type="land", **overrides
    ):
        response = await post_collateral(customer, collateral_type, **overrides)
        item = response.raise_for_status().json()
        if status != "unverified":
            await self.decide_collateral(item, status)
        return await reload_collateral(customer, item)

    async def decide_collateral(self, item, status, **options):
        decide = COLLATERAL_DECISION_BY_STATUS[status]
        await self.apply_decision(decide, Collateral, item["id"], **options)

    async def create_application(self, customer, status="draft", product=None, **overrides):
        """`customer` needs approved KYC. `overrides` are fields of `POST /applications`."""
        product = product or await self.create_product()
        response = await post_application(customer, product, **overrides)
        application = response.raise_for_status().json()
        for next_status in STATUS_PATHS[status]:
            await self.change_application_status(customer, application, next_status)
        return await reload_application(customer, application)

    async def change_application_status(self, customer, application, status):
        if status == "submitted":
            (await post_submit(customer, application)).raise_for_status()
        elif status == "withdrawn":
            (await post_withdraw(customer, application)).raise_for_status()
        else:
            await self.decide_application(application, status)

    async def decide_application(self, application, status, **options):
        decide = APPLICATION_DECISION_BY_STATUS[status]
        await self.apply_decision(decide, LoanApplication, application["id"], **options)
