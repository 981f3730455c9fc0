from kipdee.database import open_session


async def call_in_transaction(engine, service_function, *arguments):
    async with open_session(engine) as session:
        return await service_function(session, *arguments)
