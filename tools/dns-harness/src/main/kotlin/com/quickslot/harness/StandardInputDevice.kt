package com.quickslot.harness

import com.quickslot.core.dns.PacketDevice
import java.io.FileDescriptor
import java.io.FileInputStream
import java.io.FileOutputStream
import java.nio.ByteBuffer
import java.nio.channels.ClosedChannelException

/** A blocking TUN device without packet information (IFF_NO_PI), open for reading and writing on descriptor 0. */
class StandardInputDevice : PacketDevice {
    // Closing a channel wakes a blocked reader; closing a stream does not.
    private val input = FileInputStream(FileDescriptor.`in`).channel
    private val output = FileOutputStream(FileDescriptor.`in`)

    override fun readPacket(buffer: ByteArray): Int = try {
        input.read(ByteBuffer.wrap(buffer))
    } catch (_: ClosedChannelException) {
        -1
    }

    override fun writePacket(packet: ByteArray): Unit = output.write(packet)

    override fun shutdownInput(): Unit = input.close()

    override fun close(): Unit = output.close()
}
